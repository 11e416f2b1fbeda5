import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '../../hooks/useColors';
import { HEIGHT, OPACITY, RADIUS, type ForegroundName, type IconName } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` is a disc for use over images. `secondary` and `primary` match the Button variants. */
  variant?: 'plain' | 'floating' | 'secondary' | 'primary';
  /** Matches the Button sizes. */
  size?: 'regular' | 'small';
  color?: ForegroundName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'small',
  color = variant === 'primary' ? 'onAccent' : 'text',
  isDisabled = false,
  style,
}: IconButtonProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles[size], isDisabled && styles.disabled, style]}
    >
      <View style={[styles.shape, styles[variant]]}>
        <Icon name={icon} size={variant === 'plain' ? 24 : 21} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  regular: { width: HEIGHT.control, height: HEIGHT.control },
  small: { width: HEIGHT.touchTarget, height: HEIGHT.touchTarget },
  disabled: { opacity: OPACITY.disabled },
  shape: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.button },
  plain: { backgroundColor: 'transparent' },
  floating: { margin: 2, borderRadius: RADIUS.round, backgroundColor: colors.background },
  secondary: { backgroundColor: colors.background, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.accent },
}));
