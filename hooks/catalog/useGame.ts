// One game with its other releases, and the changes that a user can make to the catalog.
import { api } from "@/stores/api";
import { invalidateRoutes } from "@/stores/queryClient";

export function useGame(gameId: string) {
  return api.useQuery("get", "/games/{game_id}", { params: { path: { game_id: gameId } } });
}

const refreshGamesOnSuccess = { onSuccess: () => void invalidateRoutes("/games") };

export function useCreateGame() {
  return api.useMutation("post", "/games", refreshGamesOnSuccess);
}

export function useAttachBarcode() {
  return api.useMutation("post", "/games/{game_id}/barcodes", refreshGamesOnSuccess);
}

export function useDetachBarcode() {
  return api.useMutation("delete", "/games/{game_id}/barcodes/{code}", refreshGamesOnSuccess);
}
