// French text of the progress screens. `errors` is keyed by the API's error codes.
export const progress = {
  errors: {},
} as const;
