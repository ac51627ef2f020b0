// Shows celebrations over any screen while a user is signed in.
export function ProgressRuntime() {
  return null;
}
