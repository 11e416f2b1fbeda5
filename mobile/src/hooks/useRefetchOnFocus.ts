import { useFocusEffect } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useCallback } from 'react';

interface RefetchableQuery {
  refetch: (options: RefetchOptions) => Promise<unknown>;
}

/** Refetches each time the screen gains focus. A tab stays mounted, so its queries never remount. */
export function useRefetchOnFocus({ refetch }: RefetchableQuery): void {
  useFocusEffect(
    useCallback(() => {
      // Joins a request that is already in flight.
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
