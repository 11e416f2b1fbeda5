import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook, useColors } from '../../hooks/useColors';
import {
  getForegroundColor,
  HEIGHT,
  OPACITY,
  RADIUS,
  SPACING,
  type ForegroundName,
  type IconName,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'plain' | 'danger';

const FOREGROUND_BY_VARIANT: Record<ButtonVariant, ForegroundName> = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  plain: 'accent',
  danger: 'onAccent',
};

/** A button or link that a component renders for its caller. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isSubmitting?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isSubmitting = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): React.JSX.Element {
  const styles = useStyles();
  const colors = useColors();
  const foreground = FOREGROUND_BY_VARIANT[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isSubmitting}
      disabled={isDisabled || isSubmitting}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], styles[size], isDisabled && styles.disabled, style]}
    >
      <View style={[styles.content, isSubmitting && styles.hidden]}>
        {icon && <Icon name={icon} color={foreground} />}
        <Text
          variant={size === 'small' ? 'bodyStrong' : 'button'}
          color={foreground}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {isSubmitting && (
        <ActivityIndicator
          aria-hidden
          color={getForegroundColor(colors, foreground)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { justifyContent: 'center', paddingVertical: SPACING.xs },
  regular: {
    minHeight: HEIGHT.control,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  small: {
    minHeight: HEIGHT.touchTarget,
    paddingHorizontal: SPACING.card,
    borderRadius: RADIUS.input,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.background, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.accentSubtle },
  plain: { backgroundColor: 'transparent' },
  danger: { backgroundColor: colors.tones.danger.foreground },
  disabled: { opacity: OPACITY.disabled },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
}));
