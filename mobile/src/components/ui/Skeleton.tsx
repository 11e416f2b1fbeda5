import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '../../hooks/useColors';
import { RADIUS, SPACING } from '../../theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.55;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
}

/** One grey shape. The defaults draw a line of text. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = RADIUS.round,
}: SkeletonProps): React.JSX.Element {
  const backgroundColor = useColors().tones.neutral.background;
  return <View style={{ width, height, borderRadius: radius, backgroundColor }} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/**
 * Pulses its Skeletons, unless the system reduces motion, and presents them to screen readers as
 * one progress indicator. PaginatedList and QueryState wrap their `skeleton` in one.
 */
export function SkeletonGroup({ children, style }: SkeletonGroupProps): React.JSX.Element {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      focusable
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SummarySkeletonProps {
  imageSize?: number;
  imageRadius?: number;
  /** The Skeleton of a badge or a switch. */
  trailing?: ReactNode;
}

/** The shape of an image beside two lines of text, which is the first row of most cards. */
export function SummarySkeleton({
  imageSize = 48,
  imageRadius = RADIUS.input,
  trailing,
}: SummarySkeletonProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      <Skeleton width={imageSize} height={imageSize} radius={imageRadius} />
      <View style={styles.lines}>
        <Skeleton width="70%" />
        <Skeleton width="45%" height={10} />
      </View>
      {trailing}
    </View>
  );
}

/** The shape of a card with a thumbnail and two lines of text. */
export function RowSkeleton(): React.JSX.Element {
  return (
    <Card>
      <SummarySkeleton />
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
