import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

import type { Role } from '../api/schema';
import { useSession } from '../context/SessionContext';
import { useSwitchRole } from '../data/account';
import type { NotificationData, Notifier } from '../dependencies';
import { getNotificationTarget } from './target';

/** Holds a tap until the session has loaded and the tabs of its role are mounted. */
const usePendingTapStore = create<{ tap: NotificationData | null }>(() => ({ tap: null }));

function clearPendingTap(): void {
  usePendingTapStore.setState({ tap: null });
}

/** Receives the tap that launched the app and all later ones. Call it once, at the root. */
export function useNotificationTapListener(notifier: Notifier): void {
  useEffect(() => {
    let lastPushId: string | undefined;
    return notifier.subscribeToTaps((tap) => {
      if (tap.pushId !== lastPushId) {
        lastPushId = tap.pushId;
        usePendingTapStore.setState({ tap });
      }
    });
  }, [notifier]);
}

/** Opens the target of each tap once. Call it in the tab navigator of `role`. */
export function useOpenTappedNotification(role: Role): void {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  const { mutate: switchRole } = useSwitchRole();
  const tap = usePendingTapStore((state) => state.tap);

  useEffect(() => {
    if (!tap) {
      return;
    }
    if (tap.userId !== userId) {
      clearPendingTap();
    } else if (tap.payload.role !== role) {
      switchRole(tap.payload.role, { onError: clearPendingTap });
    } else {
      clearPendingTap();
      const target = getNotificationTarget(tap.payload);
      if (target) {
        navigation.dispatch(CommonActions.navigate(target.name, target.params, { pop: true }));
      }
    }
  }, [tap, userId, role, switchRole, navigation]);
}
