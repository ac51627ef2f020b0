// A page of search results, and the reply of the console list.
import type { Schemas } from "@/api/types";

const SUPER_NINTENDO: Schemas["ConsoleResponse"] = {
  id: "snes",
  name: "Super Nintendo",
  shortName: "SNES",
  aliases: ["Super NES"],
  manufacturer: "Nintendo",
  releaseYear: 1990,
  kind: "console",
};

export const CONSOLE_REPLIES = { "GET /consoles": { items: [SUPER_NINTENDO] } };

export function buildSearchPage(items: Schemas["GameResponse"][]): Schemas["GameSearchResponse"] {
  return { items, page: 1, hasMore: false, isApproximate: false };
}
