import { useMutation, useQueryClient, type MutationState } from '@tanstack/react-query';

import { showErrorToast } from '../stores/toastStore';

interface ToggleOptions<Item> {
  name: string;
  getValue: (item: Item) => boolean;
  setCachedValue: (item: Item, value: boolean) => void;
  sendValue: (item: Item, value: boolean) => Promise<void>;
}

/** Shared by the overlapping toggles of one item, from any screen. */
interface ToggleContext {
  confirmedValue: boolean;
}

type ToggleState<Item> = MutationState<void, Error, Item, ToggleContext>;

/**
 * Returns a stable function that inverts an item's value at once in the cache. When the item's last
 * request has settled, the cache gets the value that the server confirmed.
 */
export function useOptimisticToggle<Item extends { id: string }>({
  name,
  getValue,
  setCachedValue,
  sendValue,
}: ToggleOptions<Item>): (item: Item) => void {
  const queryClient = useQueryClient();

  /** Oldest first. Includes the toggle whose callback is running. */
  function listPendingToggles(item: Item): ToggleState<Item>[] {
    return queryClient
      .getMutationCache()
      .findAll({ mutationKey: [name], status: 'pending' })
      .map(({ state }) => state as ToggleState<Item>)
      .filter(({ variables }) => variables?.id === item.id);
  }

  const { mutate } = useMutation<void, Error, Item, ToggleContext>({
    mutationKey: [name],
    // A scope runs its mutations in order, so the server ends at the last tap's value.
    scope: { id: name },
    mutationFn: (item) => sendValue(item, !getValue(item)),
    onMutate: (item) => {
      setCachedValue(item, !getValue(item));
      return listPendingToggles(item)[0]?.context ?? { confirmedValue: getValue(item) };
    },
    onSuccess: (_data, item, context) => {
      context.confirmedValue = !getValue(item);
    },
    onError: showErrorToast,
    onSettled: (_data, _error, item, context) => {
      if (context && listPendingToggles(item).length === 1) {
        setCachedValue(item, context.confirmedValue);
      }
    },
  });
  return mutate;
}
