import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { HEIGHT, SPACING, type IconName, type ToneName } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): React.JSX.Element {
  const backgroundColor = useColors().tones[tone].background;
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Lays badges out in wrapping rows. */
export function BadgeGroup({ children }: { children: ReactNode }): React.JSX.Element {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: HEIGHT.badge,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: HEIGHT.badge / 2,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
