import { useTranslation } from 'react-i18next';

import type { Message } from '../../api/schema';
import { formatDayAndTime } from '../../lib/dateFormat';
import { formatInterviewPreview } from '../../lib/interview';
import { capitalizeText } from '../../lib/text';
import { ListGroup, ListRow, Sheet, type SheetVisibilityProps } from '../ui';

const MAX_MESSAGE_COUNT = 50;

interface MessagePickerSheetProps extends SheetVisibilityProps {
  /** Oldest first. The sheet lists the newest first. */
  messages: Message[];
  onSelect: (message: Message) => void;
}

export function MessagePickerSheet({
  messages,
  onSelect,
  ...sheetProps
}: MessagePickerSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const newestMessages = messages.slice(-MAX_MESSAGE_COUNT).reverse();

  function selectMessage(message: Message): void {
    sheetProps.onClose();
    onSelect(message);
  }

  return (
    <Sheet {...sheetProps} title={t('safety.report.chooseMessage')}>
      <ListGroup>
        {newestMessages.map((message) => (
          <MessageRow key={message.id} message={message} onPress={() => selectMessage(message)} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

interface MessageRowProps {
  message: Message;
  onPress: () => void;
}

function MessageRow({ message, onPress }: MessageRowProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={message.interview ? 'calendar' : 'chatbubble'}
      tone="neutral"
      title={message.interview ? formatInterviewPreview(message.interview, t) : message.body}
      subtitle={capitalizeText(formatDayAndTime(message.sent_at, t))}
      onPress={onPress}
    />
  );
}
