import { createStylesHook } from '../../hooks/useColors';
import { HEIGHT, RADIUS, SPACING, type IconName } from '../../theme';
import type { Action } from './Button';
import { getOutlineIcon, Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INDICATORS_BY_ROLE = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionRowProps extends Action {
  role: keyof typeof INDICATORS_BY_ROLE;
  icon?: IconName;
  isSelected: boolean;
}

/** One selectable row in a sheet. */
export function OptionRow({
  role,
  label,
  icon,
  isSelected,
  onPress,
}: OptionRowProps): React.JSX.Element {
  const styles = useStyles();
  const indicators = INDICATORS_BY_ROLE[role];
  const iconColor = isSelected ? 'accent' : 'textMuted';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {icon && <Icon name={isSelected ? icon : getOutlineIcon(icon)} size={22} color={iconColor} />}
      <Text
        variant={isSelected ? 'button' : 'input'}
        color={isSelected ? 'accent' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      <Icon
        name={isSelected ? indicators.selected : indicators.unselected}
        size={24}
        color={iconColor}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: HEIGHT.touchTarget,
    marginHorizontal: -SPACING.sm,
    marginBottom: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.input,
  },
  selected: { backgroundColor: colors.accentSubtle },
  label: { flex: 1 },
}));
