// Offers the photo of a scan as a reference image of a game.
import { api } from "@/stores/api";

export function useBoxPhotoOffer() {
  return api.useMutation("put", "/scans/{scan_id}/offer");
}
