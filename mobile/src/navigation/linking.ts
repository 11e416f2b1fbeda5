import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';

import { parseJobLink } from '../lib/jobLink';

/**
 * Holds a link's job until there are tabs to open it above. React Navigation's own linking would
 * lose a link that arrives before sign-in, because each session mounts a new container.
 */
const usePendingLinkStore = create<{ jobId: string | null }>(() => ({ jobId: null }));

function storeLink(url: string | null): void {
  const jobId = parseJobLink(url ?? '');
  if (jobId) {
    usePendingLinkStore.setState({ jobId });
  }
}

async function storeLaunchLink(): Promise<void> {
  storeLink(await Linking.getInitialURL());
}

/** Receives the link that launched the app and all later ones. Call it once, at the root. */
export function useLinkListener(): void {
  useEffect(() => {
    void storeLaunchLink();
    const subscription = Linking.addEventListener('url', ({ url }) => storeLink(url));
    return () => subscription.remove();
  }, []);
}

/** Opens each received link once. Call it in a tab navigator. */
export function useOpenPendingLink(): void {
  const navigation = useNavigation();
  const jobId = usePendingLinkStore((state) => state.jobId);

  useEffect(() => {
    if (jobId) {
      usePendingLinkStore.setState({ jobId: null });
      navigation.navigate('JobDetail', { jobId });
    }
  }, [jobId, navigation]);
}
