import { Linking } from 'react-native';

import { useDependencies } from '../context/DependenciesContext';
import { showErrorToast } from '../stores/toastStore';
import { useLocale } from './useLocale';

type LegalPage = 'privacy' | 'terms';

/** Returns a function that opens a legal page in the browser, in the app's language. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const { apiUrl } = useDependencies();
  const locale = useLocale();
  return (page) => void Linking.openURL(`${apiUrl}/${page}?lang=${locale}`).catch(showErrorToast);
}

/** Returns a function that opens the share sheet with the link to a job's public page. */
export function useShareJob(): (jobId: string) => void {
  const { apiUrl, shareSheet } = useDependencies();
  return (jobId) => void shareSheet.shareLink(`${apiUrl}/j/${jobId}`).catch(showErrorToast);
}
