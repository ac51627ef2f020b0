// What other users can see of an account.
import { api } from "@/stores/api";
import { cursorPagingOptions } from "@/stores/queryClient";

export function usePublicProfile(userId: string) {
  return api.useQuery("get", "/users/{user_id}", { params: { path: { user_id: userId } } });
}

export function useUserRatings(userId: string) {
  const params = { path: { user_id: userId } };
  return api.useInfiniteQuery("get", "/users/{user_id}/ratings", { params }, cursorPagingOptions);
}
