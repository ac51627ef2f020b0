// The messages of a thread that the server has not confirmed. They survive a restart of the app.
import { useMutation, useMutationState } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
import { useMMKVObject } from "react-native-mmkv";

import { addMessageToCache } from "./useThreads";

import { readData } from "@/api/client";
import { isNetworkError } from "@/api/errors";
import type { Schemas } from "@/api/types";
import { apiClient } from "@/stores/api";
import { useProfile } from "@/stores/profile";
import { invalidateRoutes } from "@/stores/queryClient";
import { getAccountStorage } from "@/stores/storage";
import { showErrorToast } from "@/stores/toast";

type OutgoingMessage = Schemas["SendMessageRequest"];

export interface UnsentMessage extends OutgoingMessage {
  status: "sending" | "failed";
}

export interface Outbox {
  /** Oldest first. */
  unsentMessages: UnsentMessage[];
  sendText: (text: string) => void;
  retryMessage: (message: UnsentMessage) => void;
  discardMessage: (messageId: string) => void;
}

export function useOutbox(threadId: string, deliveredMessages: { id: string }[]): Outbox {
  const storage = getAccountStorage(useProfile().id);
  const [storedMessages = [], setStoredMessages] = useMMKVObject<OutgoingMessage[]>(
    `outbox.${threadId}`,
    storage,
  );
  const mutationKey = ["sendMessage", threadId];
  const requests = useMutationState({
    filters: { mutationKey, status: "pending" },
    select: ({ state }) => state.variables as OutgoingMessage,
  });

  function discardMessage(messageId: string) {
    setStoredMessages((messages = []) => messages.filter(({ id }) => id !== messageId));
  }

  const { mutate: postMessage } = useMutation({
    mutationKey,
    // One request at a time, so that messages arrive in the order they were written.
    scope: { id: threadId },
    mutationFn: (body: OutgoingMessage) => readData(apiClient.POST("/messages", { body })),
    onSuccess(message) {
      addMessageToCache(message);
      discardMessage(message.id);
      void invalidateRoutes("/messages", "/threads");
    },
    onError(error) {
      // The bubble already says that the message was not sent; a toast gives any other cause.
      if (!isNetworkError(error)) showErrorToast(error);
    },
  });

  function sendText(text: string) {
    const message = { id: randomUUID(), threadId, text };
    setStoredMessages((messages = []) => [...messages, message]);
    postMessage(message);
  }

  // A request that timed out may still have been stored.
  const isDelivered = ({ id }: OutgoingMessage) =>
    deliveredMessages.some((message) => message.id === id);
  const deliveredId = storedMessages.find(isDelivered)?.id;
  useEffect(() => {
    if (deliveredId) discardMessage(deliveredId);
  });

  return {
    unsentMessages: storedMessages
      .filter((message) => !isDelivered(message))
      .map((message) => ({
        ...message,
        status: requests.some(({ id }) => id === message.id) ? "sending" : "failed",
      })),
    sendText,
    retryMessage: ({ id, text }) => postMessage({ id, threadId, text }),
    discardMessage,
  };
}
