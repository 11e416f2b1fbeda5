import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { OPACITY, SPACING, type ForegroundName, type IconName } from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOUCH_PADDING = 13;

interface TextLinkProps extends Action {
  size?: 'regular' | 'small';
  icon?: IconName;
  color?: ForegroundName;
  /** For a link that has the color of the text around it. */
  isUnderlined?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several links share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A text button. It occupies the size of its text, and its touch target extends beyond that. */
export function TextLink({
  label,
  onPress,
  size = 'regular',
  icon,
  color = 'accent',
  isUnderlined = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: TextLinkProps): React.JSX.Element {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.link, isDisabled && styles.disabled, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={size === 'small' ? 'label' : 'bodyStrong'}
        color={color}
        style={[styles.label, isUnderlined && styles.underlined]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: TOUCH_PADDING,
    margin: -TOUCH_PADDING,
  },
  disabled: { opacity: OPACITY.disabled },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
