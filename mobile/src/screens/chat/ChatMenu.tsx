import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Conversation, Message } from '../../api/schema';
import { MessagePickerSheet } from '../../components/safety/MessagePickerSheet';
import { ActionSheet, HeaderIconButton, type SheetAction } from '../../components/ui';
import { useSheet } from '../../hooks/useSheet';
import {
  canBlockCounterpart,
  getCounterpartTarget,
  getMessageTarget,
} from '../../lib/safetyTargets';
import { BlockSheet } from '../safety/BlockSheet';

interface ChatMenuProps {
  conversation: Conversation;
  messages: Message[];
}

/** The header's menu. It reaches a report without a long press, as a screen reader needs. */
export function ChatMenu({ conversation, messages }: ChatMenuProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menuSheet = useSheet();
  const pickerSheet = useSheet();
  const blockSheet = useSheet();
  const counterpart = getCounterpartTarget(conversation, t);
  const reportableMessages = messages.filter(
    (message) => message.sender_id === counterpart.userId && !message.is_hidden,
  );

  const actions: SheetAction[] = [];
  if (reportableMessages.length > 0) {
    actions.push({ icon: 'flag', label: t('safety.report.anyMessage'), onPress: pickerSheet.open });
  }
  if (canBlockCounterpart(conversation)) {
    actions.push({
      icon: 'ban',
      label: t(counterpart.isCompany ? 'safety.block.company' : 'safety.block.seeker'),
      isDestructive: true,
      onPress: blockSheet.open,
    });
  }

  return (
    <>
      {actions.length > 0 && (
        <HeaderIconButton
          icon="ellipsis-horizontal"
          label={t('common.moreOptions')}
          onPress={menuSheet.open}
        />
      )}
      <ActionSheet {...menuSheet.sheetProps} title={counterpart.name} actions={actions} />
      <MessagePickerSheet
        {...pickerSheet.sheetProps}
        messages={reportableMessages}
        onSelect={(message) =>
          navigation.navigate('Report', getMessageTarget(message, conversation, t))
        }
      />
      <BlockSheet {...blockSheet.sheetProps} target={counterpart} />
    </>
  );
}
