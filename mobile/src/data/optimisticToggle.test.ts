import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createElement, type PropsWithChildren } from 'react';

import { createDeferred } from '../../dev/testing/deferred';
import { waitUntil } from '../../dev/testing/waitUntil';
import { ApiError } from '../api/ApiError';
import { useOptimisticToggle } from './optimisticToggle';
import { createQueryClient } from './queryClient';

/** One cached item that starts as off. No request is answered before `settleRequests`. */
function createToggleFixture() {
  const queryClient = createQueryClient();
  const response = createDeferred();
  let cachedItem = { id: 'item', isOn: false };

  async function toggleOnNewScreen(outcome: 'success' | 'failure') {
    const { result } = renderHook(
      () =>
        useOptimisticToggle<typeof cachedItem>({
          name: 'toggle',
          getValue: ({ isOn }) => isOn,
          setCachedValue: (item, isOn) => {
            cachedItem = { ...item, isOn };
          },
          sendValue: async () => {
            await response.promise;
            if (outcome === 'failure') {
              throw new ApiError('timeout');
            }
          },
        }),
      {
        wrapper: ({ children }: PropsWithChildren) =>
          createElement(QueryClientProvider, { client: queryClient }, children),
      },
    );
    await act(async () => result.current(cachedItem));
  }

  async function settleRequests() {
    response.resolve();
    await act(() => waitUntil(() => queryClient.isMutating() === 0));
  }

  return { toggleOnNewScreen, settleRequests, getCachedValue: () => cachedItem.isOn };
}

it.each([
  ['success', 'success', false],
  ['success', 'failure', true],
  ['failure', 'success', false],
  ['failure', 'failure', false],
] as const)('ends an overlapping %s and %s at %s', async (first, second, expected) => {
  const { toggleOnNewScreen, settleRequests, getCachedValue } = createToggleFixture();
  await toggleOnNewScreen(first);
  await toggleOnNewScreen(second);

  await settleRequests();

  expect(getCachedValue()).toBe(expected);
});
