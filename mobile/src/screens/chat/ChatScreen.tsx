import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ApiError } from '../../api/ApiError';
import type { Conversation } from '../../api/schema';
import { ChatHeader } from '../../components/chat/ChatHeader';
import { OfflineBar } from '../../components/chat/ChatStates';
import { EmptyState, Screen, ScreenScrollView, type Action } from '../../components/ui';
import { useConversation } from '../../data/conversations';
import { useMessageHistory, useReadReceipts } from '../../data/messages';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getChatHeading, getChatKey, type ChatHeading } from '../../lib/chat';
import { getErrorMessage } from '../../lib/errorMessage';
import { getCounterpartTarget } from '../../lib/safetyTargets';
import type { RootScreenProps, RootStackParamList } from '../../navigation/routes';
import { useMutedChat } from '../../notifications/useMutedChat';
import { ChatFooter } from './ChatFooter';
import { ChatMenu } from './ChatMenu';
import { ChatMessages } from './ChatMessages';

export function ChatScreen({ route }: RootScreenProps<'Chat'>): React.JSX.Element {
  // A notification tap can replace the params, and the draft must not follow it to another chat.
  return <ChatContent key={getChatKey(route.params)} {...route.params} />;
}

function ChatContent({
  heading: initialHeading,
  ...address
}: RootStackParamList['Chat']): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const chatKey = getChatKey(address);
  const history = useMessageHistory(chatKey);
  const conversationQuery = useConversation(address);
  const { data: conversation, error } = conversationQuery;
  const heading = conversation ? getChatHeading(conversation) : initialHeading;
  const headerLink = useHeaderLink(address.jobId, heading, conversation);
  const isUnavailable = error instanceof ApiError && !error.isTransient;

  useReadReceipts(conversation, history, isVisible);
  useMutedChat(chatKey, isVisible);

  return (
    <Screen>
      <ChatHeader
        heading={heading}
        link={headerLink}
        menu={
          conversation && (
            <ChatMenu conversation={conversation} messages={history?.messages ?? []} />
          )
        }
      />
      {!isOnline && <OfflineBar />}
      {/* The keyboard covers the bottom safe area, so the footer's padding for it is not needed. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.body}
      >
        {isUnavailable ? (
          <ScreenScrollView>
            <EmptyState
              illustration="noMessages"
              title={t('chat.unavailable')}
              message={getErrorMessage(error, t)}
              action={{ label: t('common.goBack'), onPress: navigation.goBack }}
            />
          </ScreenScrollView>
        ) : (
          <ChatMessages address={address} history={history} conversationQuery={conversationQuery} />
        )}
        {heading && (
          <ChatFooter
            address={address}
            heading={heading}
            counterpart={conversation && getCounterpartTarget(conversation, t)}
            state={isUnavailable ? 'unavailable' : (conversation?.state ?? 'open')}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

/** An employer opens the application if there is one. Otherwise the header opens the job. */
function useHeaderLink(
  jobId: string,
  heading: ChatHeading | undefined,
  conversation: Conversation | undefined,
): Action | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applicationId = conversation?.role === 'employer' ? conversation.application_id : undefined;

  if (applicationId) {
    return {
      label: t('chat.openApplicant'),
      onPress: () => navigation.navigate('ApplicantDetail', { applicationId }),
    };
  }
  if (heading?.jobTitle) {
    return { label: t('chat.openJob'), onPress: () => navigation.navigate('JobDetail', { jobId }) };
  }
  return undefined;
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
