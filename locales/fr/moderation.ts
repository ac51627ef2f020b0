// French text of the moderation screens. `errors` is keyed by the API's error codes.
export const moderation = {
  title: "Modération",
  errors: {},
} as const;
