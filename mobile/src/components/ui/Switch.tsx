import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '../../hooks/useColors';
import { HEIGHT, OPACITY, OVERLAY_COLORS, RADIUS, SPACING } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_SIZE = 26;
const THUMB_INSET = 2;
const THUMB_TRANSLATION = 20;
const TOGGLE_DURATION_MS = 160;

interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/**
 * A switch whose `children` share its touch target. `label` and `hint` are for screen readers.
 * React Native's own Switch has a touch target below 44 points.
 */
export function Switch({
  label,
  hint,
  value,
  onChange,
  isDisabled = false,
  children,
}: SwitchProps & { children?: ReactNode }): React.JSX.Element {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRANSLATION : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {children}
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

/** A Switch that also shows its label and hint. */
export function SwitchRow(props: SwitchProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <Switch {...props}>
      <View style={styles.texts}>
        <Text>{props.label}</Text>
        {props.hint ? (
          <Text variant="caption" color="textMuted">
            {props.hint}
          </Text>
        ) : null}
      </View>
    </Switch>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: HEIGHT.touchTarget,
  },
  texts: { flex: 1 },
  disabled: { opacity: OPACITY.disabled },
  track: {
    width: THUMB_SIZE + THUMB_TRANSLATION + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: OVERLAY_COLORS.foreground,
  },
}));
