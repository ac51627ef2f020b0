// The release that a copy belongs to once its owner has chosen a region.
import { api } from "@/stores/api";
import type { Copy, Game } from "@/sync/types";

/** Returns `game` itself while no release of its work is known in `region`. */
export function useRelease(game: Game, region: Copy["region"]): Game {
  const isOtherRegion = game.region !== region;
  const { data } = api.useQuery(
    "get",
    "/games/{game_id}",
    { params: { path: { game_id: game.id } } },
    { enabled: isOtherRegion },
  );
  if (!isOtherRegion) return game;
  return data?.otherReleases.find((release) => release.region === region) ?? game;
}
