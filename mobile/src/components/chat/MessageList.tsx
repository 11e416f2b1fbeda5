import { Chat, defaultTheme, type MessageType, type Theme } from '@flyerhq/react-native-chat-ui';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type CellRendererProps } from 'react-native';

import type { Interview } from '../../api/schema';
import { useColors } from '../../hooks/useColors';
import type { ChatEntry } from '../../lib/chatEntries';
import { formatDay } from '../../lib/dateFormat';
import { capitalizeText } from '../../lib/text';
import { getLocalDateTime } from '../../lib/timeZone';
import { SPACING, TYPOGRAPHY, type Colors } from '../../theme';
import { MessageBubble } from './MessageBubble';

const USER = { id: 'user' };
const COUNTERPART = { id: 'counterpart' };
/** The library's fixed margin before a received bubble. */
const LIBRARY_LEFT_MARGIN = 20;

type RenderInvitation = (interview: Interview) => ReactNode;

const RenderInvitationContext = createContext<RenderInvitation>(() => null);

interface MessageListProps {
  /** Oldest first. */
  entries: ChatEntry[];
  /** Shown above the oldest entry. */
  header: ReactElement | undefined;
  renderInvitation: RenderInvitation;
  onStartReached: () => void;
  onEntryLongPress: (entry: ChatEntry) => void;
}

/** The only component that knows the chat library. */
export function MessageList({
  entries,
  header,
  renderInvitation,
  onStartReached,
  onEntryLongPress,
}: MessageListProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <RenderInvitationContext value={renderInvitation}>
      <Chat
        user={USER}
        messages={entries.map(convertEntry).reverse()}
        theme={buildTheme(colors)}
        renderBubble={renderBubble}
        customDateHeaderText={(timeMs) => capitalizeText(formatDay(timeMs, t))}
        // The composer is a sibling of the list, so that it also exists in an empty chat.
        customBottomComponent={() => null}
        onSendPress={() => undefined}
        onMessageLongPress={(message) => onEntryLongPress(message.metadata as ChatEntry)}
        usePreviewData={false}
        flatListProps={{
          CellRendererComponent: MessageCell,
          // The list is inverted, so its footer is at the top.
          ListFooterComponent: header,
          contentContainerStyle: styles.content,
          keyboardShouldPersistTaps: 'handled',
          // Keeps the reader's position when a message arrives while they are scrolled back.
          maintainVisibleContentPosition: { minIndexForVisible: 0, autoscrollToTopThreshold: 80 },
          // The library's `onEndReached` ignores a fling that reaches the very end.
          onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
            if (contentSize.height - contentOffset.y < 2 * layoutMeasurement.height) {
              onStartReached();
            }
          },
        }}
      />
    </RenderInvitationContext>
  );
}

function renderBubble({ message }: { message: MessageType.Any }): ReactElement {
  return <MessageBubble entry={message.metadata as ChatEntry} />;
}

/**
 * Renders an invitation without the library's row. That row is one accessible Pressable, and
 * VoiceOver cannot reach the buttons inside it.
 */
function MessageCell({
  item,
  style,
  onLayout,
  children,
}: CellRendererProps<unknown>): React.JSX.Element {
  const renderInvitation = use(RenderInvitationContext);
  // A day header has no metadata.
  const entry = (item as { metadata?: ChatEntry }).metadata;

  return (
    <View style={[style, entry && styles.entryCell]} onLayout={onLayout}>
      {entry?.interview ? (
        <View style={[styles.invitation, entry.status && styles.ownInvitation]}>
          {renderInvitation(entry.interview)}
        </View>
      ) : (
        children
      )}
    </View>
  );
}

function convertEntry(entry: ChatEntry): MessageType.Custom {
  const { year, month, day } = getLocalDateTime(entry.timeMs);
  return {
    type: 'custom',
    id: entry.id,
    author: entry.status ? USER : COUNTERPART,
    // One time for a whole day in Albania, since the library adds a header after any 15-minute gap.
    createdAt: Date.UTC(year, month - 1, day, 12),
    metadata: entry,
  };
}

function buildTheme(colors: Colors): Theme {
  return {
    ...defaultTheme,
    colors: { ...defaultTheme.colors, background: colors.background },
    fonts: {
      ...defaultTheme.fonts,
      // The margins reduce the library's fixed spacing around a day header.
      dateDividerTextStyle: {
        ...TYPOGRAPHY.captionMedium,
        color: colors.textMuted,
        marginTop: -8,
        marginBottom: -20,
      },
    },
  };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  entryCell: { marginLeft: SPACING.screen - LIBRARY_LEFT_MARGIN },
  // The margins align it with the library's bubbles.
  invitation: {
    alignSelf: 'flex-start',
    marginLeft: LIBRARY_LEFT_MARGIN,
    marginRight: SPACING.lg,
    marginBottom: SPACING.md,
  },
  ownInvitation: { alignSelf: 'flex-end' },
});
