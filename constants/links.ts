// Deep-link paths that end a browser session and open no screen.
export const OIDC_RETURN_PATH = "oidc-return";
