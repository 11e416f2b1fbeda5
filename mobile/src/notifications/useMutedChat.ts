import { useEffect } from 'react';

import { useUserServices } from '../context/SessionContext';

/** Suppresses a chat's notifications while `isVisible`. */
export function useMutedChat(chatKey: string, isVisible: boolean): void {
  const { pushReceiver } = useUserServices();
  useEffect(
    () => (isVisible ? pushReceiver.muteChat(chatKey) : undefined),
    [pushReceiver, chatKey, isVisible],
  );
}
