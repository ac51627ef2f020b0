// Puts copies in a test user's collection through the API.
import { createUser, type TestUser } from "./users";

import { readData } from "@/api/client";
import type { Schemas } from "@/api/types";

export const ACCEPTANCE_BARCODE = "1234567890123";

/** The demo game priced at loose 20 €, complete 45 € and new 90 €. */
export async function findAcceptanceGame({ api }: TestUser) {
  const params = { path: { code: ACCEPTANCE_BARCODE } };
  return (await readData(api.GET("/games/barcode/{code}", { params }))).items[0]!;
}

export async function findPalGame({ api }: TestUser, title: string) {
  const params = { query: { q: title, region: "PAL" as const } };
  return (await readData(api.GET("/games", { params }))).items[0]!;
}

/** Adds a complete PAL copy, of the acceptance game unless `fields` names another. */
export async function addCopy(user: TestUser, fields: Partial<Schemas["CopyCreateRequest"]> = {}) {
  const gameId = fields.gameId ?? (await findAcceptanceGame(user)).id;
  const parts = { hasBox: true, hasManual: true, hasMedia: true };
  const body = { condition: "cib", region: "PAL", ...parts, ...fields, gameId } as const;
  return readData(user.api.POST("/copies", { body }));
}

/** A new user who owns Super Metroid. */
export async function createCollector() {
  const user = await createUser();
  await addCopy(user, { gameId: (await findPalGame(user, "Super Metroid")).id });
  return user;
}

export async function listCopies({ api }: TestUser) {
  return (await readData(api.GET("/copies"))).items;
}

/** Keeps the banners of the badges that `user` has earned so far from covering a screenshot. */
export async function dismissCelebrations({ api }: TestUser) {
  const { items } = await readData(api.GET("/progress/celebrations"));
  await api.POST("/progress/celebrations/seen", { body: { ids: items.map(({ id }) => id) } });
}
