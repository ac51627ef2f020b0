// French text of the accounts screens. `errors` is keyed by the API's error codes.
export const accounts = {
  tagline: "Votre collection de jeux, sa cote, et des collectionneurs à qui vendre vos doublons.",
  fields: {
    email: "Adresse e-mail",
    password: "Mot de passe",
    displayName: "Pseudo",
    country: "Pays",
  },
  signIn: { submit: "Se connecter", createAccount: "Créer un compte" },
  signUp: {
    title: "Créer un compte",
    heading: "Ouvrez votre vitrine",
    pitch: "C’est gratuit, et votre collection reste privée.",
    displayNameHint: "Visible des autres collectionneurs.",
    submit: "Créer mon compte",
  },
  errors: {
    invalid_credentials: "Adresse e-mail ou mot de passe incorrect.",
    email_taken: "Un compte existe déjà avec cette adresse.",
  },
} as const;
