// French text of the collection screens. `errors` is keyed by the API's error codes.
export const collection = {
  errors: {},
} as const;
