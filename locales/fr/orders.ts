// French text of the orders screens. `errors` is keyed by the API's error codes.
export const orders = {
  errors: {},
} as const;
