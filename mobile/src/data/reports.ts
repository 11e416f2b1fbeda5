import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { ReportTargetKind } from '../api/schema';
import { useApiClient } from '../context/SessionContext';
import type { ReportFormValues } from '../lib/reportForm';

/** Every attempt has the same id, so a retry after a lost response stores no second report. */
export function useSendReport(
  targetKind: ReportTargetKind,
  targetId: string,
): UseMutationResult<void, Error, ReportFormValues> {
  const api = useApiClient();
  const [id] = useState(() => randomUUID());

  return useMutation({
    mutationFn: async ({ reason, note }) => {
      await api.POST('/reports', {
        body: { id, target_kind: targetKind, target_id: targetId, reason, note },
      });
    },
  });
}
