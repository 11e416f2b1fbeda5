import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useColors';
import { HEIGHT, OPACITY, RADIUS, SPACING, type IconName } from '../../theme';
import type { Action } from './Button';
import { getOutlineIcon, Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The transparent space above and below a chip that completes its touch target. */
export const CHIP_TOUCH_PADDING = (HEIGHT.touchTarget - HEIGHT.chip) / 2;

interface ChipProps extends Action {
  /** A filled icon. An unselected chip shows its outline variant. */
  icon?: IconName;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  /** Shows a cross, and labels the chip as a button that removes it. */
  isRemovable?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  isSelected = false,
  isRemovable = false,
  isDisabled = false,
  accessibilityLabel = label,
}: ChipProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={isRemovable ? t('common.removeItem', { name: label }) : accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, isDisabled && styles.disabled]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={isSelected ? icon : getOutlineIcon(icon)} size={16} color={color} />}
        <Text
          variant={isSelected ? 'label' : 'captionMedium'}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {isRemovable && <Icon name="close" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: {
    minWidth: HEIGHT.touchTarget,
    maxWidth: '100%',
    paddingVertical: CHIP_TOUCH_PADDING,
  },
  disabled: { opacity: OPACITY.disabled },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: HEIGHT.chip,
    paddingHorizontal: SPACING.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
  label: { flexShrink: 1 },
}));
