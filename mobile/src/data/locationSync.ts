import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import { computeDistanceKm, type Position } from '../lib/position';
import { refreshLocation, useLocationStore } from '../stores/locationStore';
import { restartQueries } from './queryClient';
import { JOB_KEYS } from './queryKeys';

/** A refetch reorders the feed, which a smaller move does not justify. */
const MIN_REFETCH_DISTANCE_KM = 1;

/** Reads the position at launch and on foreground, and refetches jobs when it has changed. */
export function useLocationSync(): void {
  const { location } = useDependencies();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      useLocationStore.subscribe((state, previousState) => {
        if (hasMoved(previousState.position, state.position)) {
          void restartQueries(queryClient, JOB_KEYS);
        }
      }),
    [queryClient],
  );

  useEffect(() => {
    function refreshInForeground(): void {
      if (focusManager.isFocused()) {
        refreshLocation(location).catch((error: unknown) => {
          console.warn('Failed to read the device position', error);
        });
      }
    }
    refreshInForeground();
    return focusManager.subscribe(refreshInForeground);
  }, [location]);
}

function hasMoved(previous: Position | null, current: Position | null): boolean {
  return previous && current
    ? computeDistanceKm(previous, current) >= MIN_REFETCH_DISTANCE_KM
    : previous !== current;
}
