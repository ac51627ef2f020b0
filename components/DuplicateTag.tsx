// How many copies share a game and a region. Renders nothing for a single copy.
import { Tag } from "./ui";

export function DuplicateTag({ count = 1 }: { count?: number }) {
  return count > 1 ? <Tag label={`×${count}`} tone="orange" /> : null;
}
