// The API's address, set once by the entry point, and the URLs that derive from it.
let apiUrl = "";

export function setApiUrl(url: string): void {
  apiUrl = url.replace(/\/+$/, "");
}

/** Resolves a root-relative route or media path. Any other URL or file URI is returned as is. */
export function resolveApiUrl(path: string): string {
  return path.startsWith("/") ? apiUrl + path : path;
}
