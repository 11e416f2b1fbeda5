import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEIGHT, OVERLAY_COLORS, RADIUS, SPACING, type IconName } from '../../theme';
import { Icon, Text } from '../ui';

const PLAY_SYMBOL_SIZE = 64;

interface CenteredOverlayProps {
  backdrop?: keyof typeof OVERLAY_COLORS;
  children: ReactNode;
}

/** Covers its parent and centres `children`. */
export function CenteredOverlay({
  backdrop = 'transparent',
  children,
}: CenteredOverlayProps): React.JSX.Element {
  return (
    <View style={[styles.centered, { backgroundColor: OVERLAY_COLORS[backdrop] }]}>{children}</View>
  );
}

export function OverlayBadge({
  label,
  icon,
}: {
  label: string;
  icon?: IconName;
}): React.JSX.Element {
  return (
    <View style={styles.badge}>
      {icon && <Icon name={icon} size={12} color="overlay" />}
      <Text variant="badge" color="overlay">
        {label}
      </Text>
    </View>
  );
}

export function PlaySymbol(): React.JSX.Element {
  return (
    <CenteredOverlay>
      <View style={styles.playSymbol}>
        <Icon name="play" size={30} color="overlay" />
      </View>
    </CenteredOverlay>
  );
}

const styles = StyleSheet.create({
  centered: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: HEIGHT.badge,
    paddingHorizontal: 9,
    borderRadius: RADIUS.round,
    backgroundColor: OVERLAY_COLORS.translucent,
  },
  playSymbol: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PLAY_SYMBOL_SIZE,
    height: PLAY_SYMBOL_SIZE,
    // A triangle's visual centre is left of its bounding box's.
    paddingLeft: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: OVERLAY_COLORS.translucent,
  },
});
