// French text of the imports screens. `errors` is keyed by the API's error codes.
export const imports = {
  errors: {},
} as const;
