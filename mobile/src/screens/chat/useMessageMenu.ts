import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api/schema';
import type { ActionSheet, SheetAction } from '../../components/ui';
import { useDependencies } from '../../context/DependenciesContext';
import { playToggleHaptic } from '../../haptics';
import { useSheet } from '../../hooks/useSheet';
import type { ChatEntry } from '../../lib/chatEntries';
import { getMessageTarget } from '../../lib/safetyTargets';
import { showErrorToast } from '../../stores/toastStore';

interface MessageMenu {
  /** Ignores the user's own messages and hidden ones. */
  openMenu: (entry: ChatEntry) => void;
  /** Spread onto an ActionSheet. */
  sheetProps: ComponentProps<typeof ActionSheet>;
}

/** The menu that a long press on a received message opens. */
export function useMessageMenu(conversation: Conversation | undefined): MessageMenu {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareSheet } = useDependencies();
  const sheet = useSheet();
  const [selectedEntry, setSelectedEntry] = useState<ChatEntry>();

  function openMenu(entry: ChatEntry): void {
    if (entry.status === undefined && !entry.isHidden) {
      playToggleHaptic();
      setSelectedEntry(entry);
      sheet.open();
    }
  }

  const actions: SheetAction[] = [];
  if (selectedEntry) {
    actions.push({
      icon: 'copy',
      label: t('safety.shareMessage'),
      onPress: () => void shareSheet.shareText(selectedEntry.body).catch(showErrorToast),
    });
  }
  if (selectedEntry && conversation) {
    actions.push({
      icon: 'flag',
      label: t('safety.report.title.message'),
      onPress: () =>
        navigation.navigate('Report', getMessageTarget(selectedEntry, conversation, t)),
    });
  }

  return { openMenu, sheetProps: { ...sheet.sheetProps, title: t('safety.message'), actions } };
}
