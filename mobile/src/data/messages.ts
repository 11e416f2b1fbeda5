import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Conversation } from '../api/schema';
import { useUserServices } from '../context/SessionContext';
import { getChatKey } from '../lib/chat';
import type { MessageHistory } from '../lib/messageHistory';
import type { OutboxItem } from '../outbox/types';
import { useOutboxItems } from './outbox';

/** Returns undefined until the chat is read from the local database. */
export function useMessageHistory(chatKey: string): MessageHistory | undefined {
  const { messageCache } = useUserServices();
  useEffect(() => {
    void messageCache.loadHistory(chatKey);
  }, [messageCache, chatKey]);
  return useStore(messageCache.store, (histories) => histories[chatKey]);
}

interface OlderMessages {
  hasFailed: boolean;
  /** Does nothing while the same page is loading or after it failed. */
  fetchPage: () => void;
  retryPage: () => void;
}

/** Loads the page before `history`. Returns undefined if there is none. */
export function useOlderMessages(
  chatKey: string,
  history: MessageHistory | undefined,
): OlderMessages | undefined {
  const { messageCache } = useUserServices();
  const mutation = useMutation({
    mutationFn: (before: number) => messageCache.fetchOlderMessages(chatKey, before),
  });
  const oldestSequenceNumber = history?.messages[0]?.sequence_number ?? 1;
  if (oldestSequenceNumber === 1) {
    return undefined;
  }

  const isRequested = mutation.variables === oldestSequenceNumber && !mutation.isSuccess;
  const retryPage = (): void => mutation.mutate(oldestSequenceNumber);
  return {
    hasFailed: isRequested && mutation.isError,
    fetchPage: isRequested ? () => undefined : retryPage,
    retryPage,
  };
}

/** A chat's waiting and refused messages, oldest first. */
export function useQueuedMessages(chatKey: string): OutboxItem<'message'>[] {
  return useOutboxItems('message').filter(({ payload }) => getChatKey(payload) === chatKey);
}

export function useIsSocketConnected(): boolean {
  return useStore(useUserServices().socket.store, (state) => state.isConnected);
}

/** While `isVisible`, marks the messages that this device holds as read. */
export function useReadReceipts(
  conversation: Conversation | undefined,
  history: MessageHistory | undefined,
  isVisible: boolean,
): void {
  const { socket } = useUserServices();
  const isConnected = useIsSocketConnected();
  const sequenceNumber = history?.syncedSequenceNumber ?? 0;

  useEffect(() => {
    if (isVisible && isConnected && conversation?.unread_count && sequenceNumber > 0) {
      socket.sendReadReceipt(conversation.id, sequenceNumber);
    }
  }, [socket, isVisible, isConnected, conversation, sequenceNumber]);
}
