import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation, Role } from '../../api/schema';
import { ConversationRow, ConversationRowSkeleton } from '../../components/chat/ConversationRow';
import { EmptyState, PaginatedList, Screen, TabHeader } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useInbox } from '../../data/conversations';
import { useOutboxItems } from '../../data/outbox';
import { getPageItems } from '../../data/pagination';
import {
  getChatAddress,
  getChatHeading,
  getChatKey,
  getChatRole,
  type ChatAddress,
  type ChatHeading,
} from '../../lib/chat';
import type { MessagePayload } from '../../outbox/types';
import { SPACING } from '../../theme';
import { useChatEntries } from './useChatEntries';

export function InboxScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const role = useSession().activeRole ?? 'seeker';
  const inboxQuery = useInbox(role);
  const unlistedChats = useUnlistedChats(role, getPageItems(inboxQuery.data));

  return (
    <Screen>
      <TabHeader icon="chatbubble-ellipses" title={t('chat.inbox.title')} />
      <PaginatedList
        query={inboxQuery}
        skeleton={<ConversationRowSkeleton />}
        errorTitle={t('chat.inbox.loadFailed')}
        emptyState={unlistedChats.length === 0 && <InboxEmptyState role={role} />}
        header={unlistedChats.map(({ messageId, jobId, seekerId, heading }) => (
          <View key={messageId} style={styles.unlistedChat}>
            <InboxRow address={{ jobId, seekerId }} heading={heading} />
          </View>
        ))}
        renderItem={(conversation) => (
          <InboxRow
            address={getChatAddress(conversation)}
            heading={getChatHeading(conversation)}
            conversation={conversation}
          />
        )}
      />
    </Screen>
  );
}

/** One payload for each chat of `role` that has queued messages and is not in `conversations`. */
function useUnlistedChats(role: Role, conversations: Conversation[]): MessagePayload[] {
  const userId = useSession().user.id;
  const payloadsByChatKey = new Map(
    useOutboxItems('message').map(({ payload }) => [getChatKey(payload), payload]),
  );
  for (const conversation of conversations) {
    payloadsByChatKey.delete(getChatKey(getChatAddress(conversation)));
  }
  return [...payloadsByChatKey.values()]
    .filter((payload) => getChatRole(payload, userId) === role)
    .reverse();
}

interface InboxRowProps {
  address: ChatAddress;
  heading: ChatHeading;
  conversation?: Conversation;
}

function InboxRow({
  address,
  heading,
  conversation,
}: InboxRowProps): React.JSX.Element | undefined {
  const navigation = useNavigation();
  const messages = conversation?.last_message ? [conversation.last_message] : [];
  const lastEntry = useChatEntries(getChatKey(address), messages, conversation).at(-1);

  return (
    lastEntry && (
      <ConversationRow
        heading={heading}
        lastEntry={lastEntry}
        unreadCount={conversation?.unread_count ?? 0}
        onPress={() => navigation.navigate('Chat', { ...address, heading })}
      />
    )
  );
}

function InboxEmptyState({ role }: { role: Role }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openJobs(): void {
    if (role === 'seeker') {
      navigation.navigate('SeekerTabs', { screen: 'Feed' });
    } else {
      navigation.navigate('EmployerTabs', { screen: 'EmployerJobs' });
    }
  }

  return (
    <EmptyState
      illustration="noMessages"
      title={t('chat.inbox.emptyTitle')}
      message={t(`chat.inbox.empty.${role}.message`)}
      action={{ label: t(`chat.inbox.empty.${role}.action`), onPress: openJobs }}
    />
  );
}

const styles = StyleSheet.create({
  unlistedChat: { marginBottom: SPACING.md },
});
