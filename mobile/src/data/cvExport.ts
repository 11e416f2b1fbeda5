import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { SeekerProfile } from '../api/schema';
import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import { useLocale } from '../hooks/useLocale';
import { buildCvDocument } from '../lib/cvDocument';

/** Opens the share sheet with the CV as a PDF in the app's language. It needs no connection. */
export function useExportCv(): UseMutationResult<void, Error, SeekerProfile> {
  const { t } = useTranslation();
  const locale = useLocale();
  const { sharePdf } = useDependencies();
  const { phone } = useSession().user;

  return useMutation({
    mutationFn: (profile) => sharePdf(buildCvDocument({ profile, phone }, t, locale)),
  });
}
