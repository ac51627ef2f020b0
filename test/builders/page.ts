// The only page of a cursor-paged list.
export function buildPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}
