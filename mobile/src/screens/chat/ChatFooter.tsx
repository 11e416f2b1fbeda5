import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationState } from '../../api/schema';
import { MessageInput } from '../../components/chat/MessageInput';
import { WaitingStatus } from '../../components/outbox/WaitingStatus';
import { Banner, ErrorBanner, ScreenFooter } from '../../components/ui';
import { useFormSnapshot, type FormSnapshot } from '../../data/formSnapshot';
import { useQueuedMessages } from '../../data/messages';
import { useDismissItem, useEnqueueItem } from '../../data/outbox';
import { getChatKey, type ChatAddress, type ChatHeading } from '../../lib/chat';
import type { BlockTarget } from '../../lib/safetyTargets';
import type { OutboxItem } from '../../outbox/types';
import { showErrorToast } from '../../stores/toastStore';
import { UnblockButton } from '../safety/UnblockButton';

interface Draft {
  text: string;
}

interface ChatFooterProps {
  address: ChatAddress;
  heading: ChatHeading;
  /** Undefined while the conversation is unknown. */
  counterpart: BlockTarget | undefined;
  /** `unavailable` is a conversation that cannot be started. */
  state: ConversationState | 'unavailable';
}

/** The composer, or the reason why the user cannot write. */
export function ChatFooter({
  address,
  heading,
  counterpart,
  state,
}: ChatFooterProps): React.ReactNode {
  const { t } = useTranslation();
  const chatKey = getChatKey(address);
  const draftSnapshot = useFormSnapshot<Draft>(`chat:${chatKey}`);
  const refusedItem = useQueuedMessages(chatKey).find((item) => item.refusal);

  if (state === 'open') {
    return (
      draftSnapshot && (
        <Composer
          address={address}
          heading={heading}
          draftSnapshot={draftSnapshot}
          refusedItem={refusedItem}
        />
      )
    );
  }
  if (refusedItem) {
    return (
      <ScreenFooter>
        <RefusalBanner item={refusedItem} />
      </ScreenFooter>
    );
  }
  return (
    state !== 'unavailable' && (
      <ScreenFooter>
        <Banner tone="neutral" icon="lock-closed" message={t(`chat.state.${state}`)} />
        {state === 'blocked_by_caller' && counterpart && <UnblockButton target={counterpart} />}
      </ScreenFooter>
    )
  );
}

interface ComposerProps extends Pick<ChatFooterProps, 'address' | 'heading'> {
  draftSnapshot: FormSnapshot<Draft>;
  refusedItem: OutboxItem<'message'> | undefined;
}

function Composer({
  address,
  heading,
  draftSnapshot,
  refusedItem,
}: ComposerProps): React.JSX.Element {
  const enqueueMutation = useEnqueueItem('message');
  const rateLimitedItem = useQueuedMessages(getChatKey(address)).find(
    (item) => item.rateLimitEndMs,
  );
  const [text, setText] = useState(draftSnapshot.restoredValues?.text ?? '');
  // Taps that arrive before the input is cleared share this id, and so queue one message.
  const [messageId, setMessageId] = useState(() => randomUUID());

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText === '') {
      draftSnapshot.deleteValues();
    } else {
      draftSnapshot.saveValues({ text: nextText });
    }
  }

  function sendMessage(body: string): void {
    changeText('');
    setMessageId(randomUUID());
    enqueueMutation.mutate(
      { ...address, messageId, body, heading },
      {
        onError: (error) => {
          changeText(body);
          showErrorToast(error);
        },
      },
    );
  }

  return (
    <ScreenFooter>
      {refusedItem && (
        <RefusalBanner
          item={refusedItem}
          onEdit={(body) => changeText(`${body}\n${text}`.trim())}
        />
      )}
      {rateLimitedItem && <WaitingStatus item={rateLimitedItem} />}
      <MessageInput text={text} onChangeText={changeText} onSend={sendMessage} />
    </ScreenFooter>
  );
}

interface RefusalBannerProps {
  item: OutboxItem<'message'>;
  /** Receives the refused text. Without it, the text can still be copied from its bubble. */
  onEdit?: (body: string) => void;
}

function RefusalBanner({ item, onEdit }: RefusalBannerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { mutate: dismissItem } = useDismissItem();

  function editMessage(): void {
    onEdit?.(item.payload.body);
    dismissItem(item.id);
  }

  return (
    <ErrorBanner
      title={t('chat.refusedTitle')}
      message={item.refusal ? t(`errors.${item.refusal.code}`) : undefined}
      action={onEdit && { label: t('chat.editRefused'), onPress: editMessage }}
      onDismiss={() => dismissItem(item.id)}
    />
  );
}
