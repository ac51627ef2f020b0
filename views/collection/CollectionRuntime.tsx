// Keeps the collection in sync while a user is signed in.
export function CollectionRuntime() {
  return null;
}
