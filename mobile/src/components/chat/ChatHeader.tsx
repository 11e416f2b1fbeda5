import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCounterpartName, type ChatHeading } from '../../lib/chat';
import { HEIGHT, SPACING } from '../../theme';
import { Divider, Icon, StackHeader, Text, Touchable, type Action } from '../ui';
import { ChatAvatar } from './ChatAvatar';

interface ChatHeaderProps {
  /** Undefined while the conversation is unknown. */
  heading: ChatHeading | undefined;
  /** What a press on the name does. Its label is the hint for screen readers. */
  link: Action | undefined;
  menu: ReactNode;
}

export function ChatHeader({ heading, link, menu }: ChatHeaderProps): React.JSX.Element {
  const { t } = useTranslation();

  const identity = heading && (
    <Touchable
      disabled={!link}
      accessibilityHint={link?.label}
      onPress={link?.onPress}
      style={styles.identity}
    >
      <ChatAvatar heading={heading} size={40} />
      <View style={styles.shrinking}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {formatCounterpartName(heading, t)}
        </Text>
        <View style={styles.subtitle}>
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.shrinking}>
            {heading.jobTitle ?? t('chat.hiddenJob')}
          </Text>
          {link && <Icon name="chevron-forward" size={13} color="textMuted" />}
        </View>
      </View>
    </Touchable>
  );

  return (
    <>
      <StackHeader leading={identity} action={menu} />
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: HEIGHT.touchTarget + SPACING.xs,
  },
  shrinking: { flexShrink: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
