import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConfirmationSheetProps } from '../components/ui';

interface DiscardConfirmation {
  /** Spread onto a ConfirmationSheet. */
  sheetProps: ConfirmationSheetProps;
  /** Skips the confirmation from now on. Call it after a save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before a button, gesture or Android's back removes the screen while `isDirty` is true. */
export function useDiscardConfirmation(isDirty: boolean): DiscardConfirmation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  // A ref, because a save navigates before a state change would be rendered.
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges(): void {
    setBlockedAction(undefined);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
    sheetProps: {
      isOpen: blockedAction !== undefined,
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discardChanges.confirm'),
      cancelLabel: t('common.discardChanges.cancel'),
      isDestructive: true,
      onConfirm: discardChanges,
      onClose: () => setBlockedAction(undefined),
    },
  };
}
