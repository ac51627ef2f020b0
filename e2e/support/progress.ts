// A new user who owns part of a three-game series of the demo catalog.
import { addCopy } from "./copies";
import { createUser, type TestUser } from "./users";

import { readData } from "@/api/client";
import type { Schemas } from "@/api/types";

const SERIES_NAME = "Pikmin";

export async function findSet(user: TestUser, status: Schemas["SetStatus"]) {
  const query = { status, q: SERIES_NAME, region: "PAL" } as const;
  const { items } = await readData(user.api.GET("/sets", { params: { query } }));
  return items[0]!;
}

export async function createSeriesOwner(ownedCount: number) {
  const user = await createUser();
  const gameSet = await findSet(user, "not_started");
  const games = gameSet.previewGames.map(({ game }) => game);
  for (const game of games.slice(0, ownedCount)) await addCopy(user, { gameId: game.id });
  return { user, gameSet, missingGames: games.slice(ownedCount) };
}
