import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useUserServices } from '../context/SessionContext';
import type { OutboxItem, OutboxKind, OutboxOutcome, OutboxPayloads } from '../outbox/types';

/** The waiting and refused items of one kind, oldest first. */
export function useOutboxItems<Kind extends OutboxKind>(kind: Kind): OutboxItem<Kind>[] {
  const { outbox } = useUserServices();
  return useStore(
    outbox.store,
    useShallow(({ items }) => items.filter((item): item is OutboxItem<Kind> => item.kind === kind)),
  );
}

/** The number of items that a sign-out would erase. */
export function useUnsentItemCount(): number {
  const { outbox } = useUserServices();
  return useStore(outbox.store, ({ items }) => items.length);
}

/** Queues a payload. The mutation fails only if the device cannot store it. */
export function useEnqueueItem<Kind extends OutboxKind>(
  kind: Kind,
): UseMutationResult<OutboxOutcome, Error, OutboxPayloads[Kind]> {
  const { outbox } = useUserServices();
  return useMutation({ mutationFn: (payload) => outbox.enqueueItem(kind, payload) });
}

/** Removes the item with the given id, whether it is waiting or refused. */
export function useDismissItem(): UseMutationResult<void, Error, string> {
  const { outbox } = useUserServices();
  return useMutation({ mutationFn: (itemId) => outbox.removeItem(itemId) });
}
