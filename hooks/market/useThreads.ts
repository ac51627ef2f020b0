// Reads threads and their messages, and marks them read.
import { useMutation, useQuery, type InfiniteData } from "@tanstack/react-query";

import { readData } from "@/api/client";
import type { Schemas } from "@/api/types";
import { api, apiClient } from "@/stores/api";
import { cursorPagingOptions, invalidateRoutes, queryClient } from "@/stores/queryClient";

export type ThreadTarget = { threadId: string } | Schemas["OpenThreadRequest"];

type MessagePage = Schemas["CursorPage_MessageResponse_"];

export function useThreads() {
  return api.useInfiniteQuery("get", "/threads", {}, cursorPagingOptions);
}

function fetchThread(target: ThreadTarget): Promise<Schemas["ThreadResponse"]> {
  if ("threadId" in target) {
    const params = { path: { thread_id: target.threadId } };
    return readData(apiClient.GET("/threads/{thread_id}", { params }));
  }
  // Idempotent: it returns the listing's existing thread when there is one.
  return readData(apiClient.POST("/threads", { body: target }));
}

export function useThread(target: ThreadTarget) {
  return useQuery({
    queryKey: ["get", "/threads/{thread_id}", target],
    queryFn: () => fetchThread(target),
  });
}

/** Newest first. A refetch starts again from the newest message, so it leaves no gap. */
export function useMessages(threadId: string) {
  return api.useInfiniteQuery(
    "get",
    "/messages",
    { params: { query: { threadId } } },
    cursorPagingOptions,
  );
}

/** Shows a message that the server has just stored, without waiting for a refetch. */
export function addMessageToCache(message: Schemas["MessageResponse"]): void {
  const params = { query: { threadId: message.threadId } };
  const { queryKey } = api.queryOptions("get", "/messages", { params });
  queryClient.setQueriesData<InfiniteData<MessagePage>>({ queryKey }, (data) => {
    const [newestPage, ...olderPages] = data?.pages ?? [];
    if (!data || !newestPage || newestPage.items.some(({ id }) => id === message.id)) return data;
    const items = [message, ...newestPage.items];
    return { ...data, pages: [{ ...newestPage, items }, ...olderPages] };
  });
}

/** `mutate(messageId)` marks that message and the older ones read. */
export function useMarkThreadRead(threadId: string) {
  const params = { path: { thread_id: threadId } };
  return useMutation({
    mutationFn: (messageId: string) =>
      apiClient.POST("/threads/{thread_id}/read", { params, body: { messageId } }),
    onSuccess: () => invalidateRoutes("/threads", "/messages/unread", "/notifications"),
  });
}
