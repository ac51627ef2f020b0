// A new user who owns part of a three-game series of the demo catalog.
import { createUser, type TestUser } from "./users";

import { readData } from "@/api/client";
import type { Schemas } from "@/api/types";

const SERIES_NAME = "Pikmin";

export async function findSet(user: TestUser, status: Schemas["SetStatus"]) {
  const query = { status, q: SERIES_NAME, region: "PAL" } as const;
  const { items } = await readData(user.api.GET("/sets", { params: { query } }));
  return items[0]!;
}

export async function createCollector(ownedCount: number) {
  const user = await createUser();
  const gameSet = await findSet(user, "not_started");
  const games = gameSet.previewGames.map(({ game }) => game);
  const parts = { hasBox: true, hasManual: true, hasMedia: true };
  for (const { id: gameId } of games.slice(0, ownedCount)) {
    await user.api.POST("/copies", { body: { gameId, condition: "cib", region: "PAL", ...parts } });
  }
  return { user, gameSet, missingGames: games.slice(ownedCount) };
}
