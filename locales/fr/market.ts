// French text of the market screens. `errors` is keyed by the API's error codes.
export const market = {
  errors: {},
} as const;
