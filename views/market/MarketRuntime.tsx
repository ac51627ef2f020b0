// Holds the live connection while a user is signed in.
export function MarketRuntime() {
  return null;
}
