import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { readData, type ApiClient } from '../api/client';
import type { Alert, AlertInput, AlertPage, SearchFilter } from '../api/schema';
import { useApiClient } from '../context/SessionContext';
import { findAlertByFilter, getAlertFilter } from '../lib/searchFilter';
import { showErrorToast } from '../stores/toastStore';
import { prependCachedItem, removeCachedItems, updateCachedItem } from './listCache';
import { useOptimisticToggle } from './optimisticToggle';
import { usePaginatedQuery, type PaginatedQuery } from './pagination';
import { restartQueries } from './queryClient';
import { queryKeys } from './queryKeys';

export function useAlerts(): PaginatedQuery<AlertPage> {
  const api = useApiClient();
  return usePaginatedQuery({
    queryKey: queryKeys.alerts,
    fetchPage: () => readData(api.GET('/me/alerts')),
  });
}

/** Activates the alert that already has this filter, if any, so that a retry adds no duplicate. */
export function useSaveAlert(): UseMutationResult<Alert, Error, SearchFilter> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation<Alert, Error, SearchFilter>({
    mutationFn: async (filter) => {
      const { items } = await readData(api.GET('/me/alerts'));
      return putAlert(api, findAlertByFilter(items, filter)?.id ?? randomUUID(), filter);
    },
    onSuccess: (alert) => {
      prependCachedItem(queryClient, queryKeys.alerts, alert);
      void restartQueries(queryClient, [queryKeys.alerts]);
    },
    onError: showErrorToast,
  });
}

/** Returns a function that inverts `alert.active` at once, and restores it if the request fails. */
export function useToggleAlert(): (alert: Alert) => void {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useOptimisticToggle<Alert>({
    name: 'activeAlert',
    getValue: (alert) => alert.active,
    setCachedValue: (alert, active) =>
      updateCachedItem<Alert>(queryClient, queryKeys.alerts, alert.id, { active }),
    sendValue: async (alert, active) => {
      // A list that was requested before the change would restore the previous value.
      await queryClient.cancelQueries({ queryKey: queryKeys.alerts });
      await putAlert(api, alert.id, { ...getAlertFilter(alert), active });
    },
  });
}

export function useDeleteAlert(): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation<unknown, Error, string>({
    mutationFn: (alertId) =>
      api.DELETE('/me/alerts/{alert_id}', { params: { path: { alert_id: alertId } } }),
    onSuccess: (_data, alertId) => removeCachedItems(queryClient, queryKeys.alerts, [alertId]),
    onError: showErrorToast,
  });
}

function putAlert(api: ApiClient, alertId: string, body: AlertInput): Promise<Alert> {
  return readData(
    api.PUT('/me/alerts/{alert_id}', { params: { path: { alert_id: alertId } }, body }),
  );
}
