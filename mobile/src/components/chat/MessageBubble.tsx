import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useColors';
import type { ChatEntry, DeliveryStatus } from '../../lib/chatEntries';
import { formatTime } from '../../lib/dateFormat';
import { RADIUS, SPACING, type ForegroundName } from '../../theme';
import { Graphic, Icon, Text } from '../ui';
import { DeliveryLabel, ICON_BY_STATUS } from './DeliveryLabel';

type Appearance = 'received' | 'delivered' | 'queued' | 'refused' | 'hidden';

const APPEARANCE_BY_STATUS: Record<DeliveryStatus, Appearance> = {
  waiting: 'queued',
  rateLimited: 'queued',
  sending: 'delivered',
  refused: 'refused',
  sent: 'delivered',
  read: 'delivered',
};

const COLORS_BY_APPEARANCE: Record<Appearance, { body: ForegroundName; footer: ForegroundName }> = {
  received: { body: 'text', footer: 'neutral' },
  delivered: { body: 'onAccent', footer: 'onAccent' },
  queued: { body: 'text', footer: 'neutral' },
  refused: { body: 'text', footer: 'danger' },
  hidden: { body: 'textMuted', footer: 'textMuted' },
};

function getAppearance({ isHidden, status }: ChatEntry): Appearance {
  if (isHidden) {
    return 'hidden';
  }
  return status ? APPEARANCE_BY_STATUS[status] : 'received';
}

export function MessageBubble({ entry }: { entry: ChatEntry }): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const appearance = getAppearance(entry);
  const colors = COLORS_BY_APPEARANCE[appearance];
  // A long press on a received message opens its menu, and text selection would take that gesture.
  const isSelectable = appearance !== 'received' && appearance !== 'hidden';

  return (
    <View style={[styles.bubble, entry.status ? styles.own : styles.other, styles[appearance]]}>
      <Text selectable={isSelectable} color={colors.body}>
        {entry.isHidden ? t('chat.hiddenMessage') : entry.body}
      </Text>
      <View style={styles.footer}>
        <BubbleFooter entry={entry} color={colors.footer} />
      </View>
    </View>
  );
}

interface BubbleFooterProps {
  entry: ChatEntry;
  color: ForegroundName;
}

function BubbleFooter({ entry: { status, timeMs }, color }: BubbleFooterProps): React.JSX.Element {
  const { t } = useTranslation();

  if (status === 'waiting' || status === 'rateLimited' || status === 'refused') {
    return <DeliveryLabel status={status} color={color} />;
  }
  return (
    <>
      <Text variant="caption" color={color}>
        {formatTime(timeMs)}
      </Text>
      {status && (
        <Graphic label={t(`chat.status.${status}`)}>
          <Icon name={ICON_BY_STATUS[status]} size={16} color={color} />
        </Graphic>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
    borderRadius: RADIUS.card,
  },
  own: { borderBottomRightRadius: SPACING.xs },
  other: { borderBottomLeftRadius: SPACING.xs },
  received: { backgroundColor: colors.tones.neutral.background },
  delivered: { backgroundColor: colors.accent },
  queued: { backgroundColor: colors.accentSubtle },
  refused: { backgroundColor: colors.tones.danger.background },
  hidden: { borderWidth: 1, borderColor: colors.border },
  footer: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: SPACING.xs },
}));
