// French text of the catalog screens. `errors` is keyed by the API's error codes.
export const catalog = {
  errors: {},
} as const;
