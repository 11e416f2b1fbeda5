import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Conversation } from '../../api/schema';
import { ChatSkeleton, OlderMessagesStatus } from '../../components/chat/ChatStates';
import { MessageList } from '../../components/chat/MessageList';
import { PaymentWarning } from '../../components/safety/PaymentWarning';
import {
  ActionSheet,
  Banner,
  EmptyState,
  QueryFallback,
  ScreenScrollView,
  SkeletonGroup,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useOlderMessages } from '../../data/messages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getChatKey, getChatRole, type ChatAddress } from '../../lib/chat';
import { getErrorMessage } from '../../lib/errorMessage';
import type { MessageHistory } from '../../lib/messageHistory';
import { SPACING } from '../../theme';
import { ChatInvitation } from '../interview/ChatInvitation';
import { useChatEntries } from './useChatEntries';
import { useMessageMenu } from './useMessageMenu';

interface ChatMessagesProps {
  address: ChatAddress;
  history: MessageHistory | undefined;
  conversationQuery: UseQueryResult<Conversation>;
}

/** The messages of a chat, or its loading, error or empty state. */
export function ChatMessages({
  address,
  history,
  conversationQuery,
}: ChatMessagesProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const chatKey = getChatKey(address);
  const entries = useChatEntries(chatKey, history?.messages ?? [], conversationQuery.data);
  const olderMessages = useOlderMessages(chatKey, history);
  const messageMenu = useMessageMenu(conversationQuery.data);
  const role = getChatRole(address, useSession().user.id);

  if (!history) {
    return (
      <ScreenScrollView>
        <SkeletonGroup style={styles.skeleton}>
          <ChatSkeleton />
        </SkeletonGroup>
      </ScreenScrollView>
    );
  }
  if (entries.length === 0) {
    return <NoMessages address={address} conversationQuery={conversationQuery} />;
  }

  const introduction = role === 'seeker' ? <PaymentWarning /> : undefined;
  return (
    <>
      {isOnline && conversationQuery.isError && !conversationQuery.isFetching && (
        <Banner
          tone="warning"
          icon="alert-circle"
          message={getErrorMessage(conversationQuery.error, t)}
          action={{ label: t('common.retry'), onPress: () => void conversationQuery.refetch() }}
          style={styles.banner}
        />
      )}
      <MessageList
        entries={entries}
        header={
          olderMessages ? (
            <OlderMessagesStatus
              hasFailed={olderMessages.hasFailed}
              onRetry={olderMessages.retryPage}
            />
          ) : (
            introduction
          )
        }
        renderInvitation={(interview) => (
          <ChatInvitation interview={interview} conversation={conversationQuery.data} />
        )}
        onStartReached={() => olderMessages?.fetchPage()}
        onEntryLongPress={messageMenu.openMenu}
      />
      <ActionSheet {...messageMenu.sheetProps} />
    </>
  );
}

function NoMessages({
  address,
  conversationQuery,
}: Omit<ChatMessagesProps, 'history'>): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const role = getChatRole(address, useSession().user.id);
  const conversation = conversationQuery.data;
  // Offline, a chat that this device has never seen is taken to be new.
  const isNew = conversation ? !conversation.last_message : !isOnline;

  if (!isNew) {
    return <QueryFallback query={conversationQuery} skeleton={<ChatSkeleton />} />;
  }
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="noMessages"
        title={t('chat.emptyTitle')}
        message={t(`chat.empty.${role}`)}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.screen, marginTop: SPACING.sm },
  skeleton: { flexGrow: 1 },
});
