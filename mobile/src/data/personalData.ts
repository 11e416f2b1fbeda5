import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readData } from '../api/client';
import { useDependencies } from '../context/DependenciesContext';
import { useApiClient, useSessionStore } from '../context/SessionContext';
import type { AccountDeletionOptions } from '../stores/sessionStore';

/** Opens the share sheet with everything that the server stores about the user, as a JSON file. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const api = useApiClient();
  const { shareSheet } = useDependencies();

  return useMutation({
    mutationFn: async () => {
      const data = await readData(api.GET('/me/export'));
      await shareSheet.shareJsonFile(t('privacy.export.fileName'), JSON.stringify(data, null, 2));
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, AccountDeletionOptions> {
  const deleteAccount = useSessionStore((state) => state.deleteAccount);
  return useMutation({ mutationFn: deleteAccount });
}
