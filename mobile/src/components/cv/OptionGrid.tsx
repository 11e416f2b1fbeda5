import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useColors';
import { HEIGHT, OPACITY, RADIUS, SPACING } from '../../theme';
import { Text, Touchable, type Action } from '../ui';

export interface GridOption extends Action {
  isSelected: boolean;
  isDisabled: boolean;
}

/** Radio buttons in three columns. */
export function OptionGrid({ options }: { options: GridOption[] }): React.JSX.Element {
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map(({ label, isSelected, isDisabled, onPress }) => (
        <Touchable
          key={label}
          role="radio"
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={onPress}
          style={[styles.cell, isSelected && styles.selected, isDisabled && styles.disabled]}
        >
          <Text
            variant={isSelected ? 'bodyStrong' : 'body'}
            color={isSelected ? 'accent' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: HEIGHT.control,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSubtle },
  disabled: { opacity: OPACITY.disabled },
}));
