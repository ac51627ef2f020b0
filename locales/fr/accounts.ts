// French text of the accounts screens. `errors` is keyed by the API's error codes.
export const accounts = {
  errors: {},
} as const;
