// French text of the scans screens. `errors` is keyed by the API's error codes.
export const scans = {
  errors: {},
} as const;
