import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';
import { create } from 'zustand';

import { useDependencies } from '../context/DependenciesContext';
import type { PermissionState, Notifier } from '../dependencies';
import { useIsForeground } from '../hooks/useIsForeground';

/** What the user has just done. It selects the explanation. */
type PromptReason = 'alert' | 'application' | 'post';

/** `reason` outlives `isOpen`, so that the sheet keeps its text while it closes. */
export const usePromptStore = create<{ isOpen: boolean; reason: PromptReason }>(() => ({
  isOpen: false,
  reason: 'application',
}));

/**
 * Returns a function that explains notifications and then asks for the permission. Call it after
 * every alert, application and post: it asks once for each reason, and only if the system allows it.
 */
export function useNotificationPrompt(): (reason: PromptReason) => void {
  const { notifier } = useDependencies();
  return useCallback((reason) => void openPromptOnce(notifier, reason), [notifier]);
}

async function openPromptOnce(notifier: Notifier, reason: PromptReason): Promise<void> {
  const storageKey = `notificationPrompt.${reason}`;
  const isRequestable = (await notifier.getPermission()) === 'requestable';
  if (isRequestable && (await AsyncStorage.getItem(storageKey)) === null) {
    usePromptStore.setState({ isOpen: true, reason });
    await AsyncStorage.setItem(storageKey, 'shown');
  }
}

interface PermissionControl {
  /** Undefined until the first read. */
  permission: PermissionState | undefined;
  requestPermission: () => void;
}

/** Reads the permission again on each return to the foreground, as from the system settings. */
export function useNotificationPermission(): PermissionControl {
  const { notifier } = useDependencies();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<PermissionState>();

  useEffect(() => {
    if (isForeground) {
      void notifier.getPermission().then(setPermission);
    }
  }, [notifier, isForeground]);

  return {
    permission,
    requestPermission: () => void notifier.requestPermission().then(setPermission),
  };
}
