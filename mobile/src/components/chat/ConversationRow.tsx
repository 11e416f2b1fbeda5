import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useColors';
import { formatCounterpartName, formatInboxTime, type ChatHeading } from '../../lib/chat';
import type { ChatEntry } from '../../lib/chatEntries';
import { formatInterviewPreview, formatShortInterviewTime } from '../../lib/interview';
import { FONT_FAMILIES, RADIUS, SPACING } from '../../theme';
import { Graphic, Skeleton, Text, Touchable } from '../ui';
import { ChatAvatar } from './ChatAvatar';
import { DeliveryLabel } from './DeliveryLabel';

const AVATAR_SIZE = 52;
const BADGE_SIZE = 20;

interface ConversationRowProps {
  heading: ChatHeading;
  lastEntry: ChatEntry;
  unreadCount: number;
  onPress: () => void;
}

export function ConversationRow({
  heading,
  lastEntry,
  unreadCount,
  onPress,
}: ConversationRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status } = lastEntry;
  const isUnread = unreadCount > 0;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <ChatAvatar heading={heading} size={AVATAR_SIZE} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text
            variant="button"
            numberOfLines={1}
            style={isUnread ? styles.unreadName : styles.name}
          >
            {formatCounterpartName(heading, t)}
          </Text>
          <Text variant={isUnread ? 'label' : 'caption'} color={isUnread ? 'accent' : 'textMuted'}>
            {formatInboxTime(lastEntry.timeMs, t)}
          </Text>
        </View>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {heading.jobTitle ?? t('chat.hiddenJob')}
        </Text>
        <View style={styles.line}>
          <Text
            variant={isUnread ? 'bodyStrong' : 'body'}
            color={isUnread ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.preview}
          >
            {formatPreview(lastEntry, t)}
          </Text>
          {isUnread && (
            <Graphic
              label={t('chat.inbox.unreadCount', { count: unreadCount })}
              style={styles.badge}
            >
              <Text variant="badge" color="onAccent">
                {unreadCount}
              </Text>
            </Graphic>
          )}
        </View>
        {(status === 'waiting' || status === 'rateLimited') && (
          <DeliveryLabel status={status} color="warning" />
        )}
        {status === 'refused' && <DeliveryLabel status={status} color="danger" />}
      </View>
    </Touchable>
  );
}

function formatPreview({ isHidden, interview, body, status }: ChatEntry, t: TFunction): string {
  if (isHidden) {
    return t('chat.hiddenMessage');
  }
  if (interview) {
    return status
      ? t('interview.ownPreview', { time: formatShortInterviewTime(interview, t) })
      : formatInterviewPreview(interview, t);
  }
  const text = body.replace(/\s+/g, ' ');
  return status ? t('chat.inbox.ownPreview', { text }) : text;
}

export function ConversationRowSkeleton(): React.JSX.Element {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADIUS.button} />
      <View style={[styles.content, styles.skeletonLines]}>
        <Skeleton width="45%" height={16} />
        <Skeleton width="60%" height={12} />
        <Skeleton width="85%" height={14} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md },
  content: {
    flex: 1,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1, fontFamily: FONT_FAMILIES.medium },
  unreadName: { flex: 1, fontFamily: FONT_FAMILIES.bold },
  preview: { flex: 1 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    paddingHorizontal: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
  skeletonLines: { gap: SPACING.sm },
}));
