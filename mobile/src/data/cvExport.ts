import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchPhotoDataUri } from '../api/mediaTransfer';
import type { SeekerProfile } from '../api/schema';
import { useDependencies } from '../context/DependenciesContext';
import { useSession } from '../context/SessionContext';
import { useLocale } from '../hooks/useLocale';
import { buildCvDocument } from '../lib/cvDocument';
import { buildMediaUrl } from '../lib/media';
import { useProfile } from './profile';
import { queryKeys } from './queryKeys';

/**
 * Opens the share sheet with the CV as a PDF in the app's language. It needs no connection, but
 * leaves out a photo that this device has never downloaded.
 */
export function useExportCv(): UseMutationResult<void, Error, SeekerProfile> {
  const { t } = useTranslation();
  const locale = useLocale();
  const { sharePdf } = useDependencies();
  const { phone } = useSession().user;
  const photoQuery = usePhotoDataUri(useProfile().data?.photo_key);

  return useMutation({
    mutationFn: async (profile) => {
      const isPhotoMissing = profile.photo_key !== undefined && photoQuery.data === undefined;
      const { data: photoDataUri } = isPhotoMissing ? await photoQuery.refetch() : photoQuery;
      await sharePdf(buildCvDocument({ profile, phone, photoDataUri }, locale, t));
    },
  });
}

function usePhotoDataUri(photoKey: string | undefined): UseQueryResult<string> {
  const { apiUrl } = useDependencies();
  const { token } = useSession();
  return useQuery({
    queryKey: [...queryKeys.cvPhoto, photoKey],
    queryFn: photoKey
      ? () => fetchPhotoDataUri(buildMediaUrl(apiUrl, photoKey, 'square'), token)
      : skipToken,
    staleTime: Infinity,
  });
}
