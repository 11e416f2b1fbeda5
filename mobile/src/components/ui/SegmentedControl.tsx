import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useColors';
import { HEIGHT, RADIUS, SPACING } from '../../theme';
import type { Option, OptionValue } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends OptionValue>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): React.JSX.Element {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.input,
    backgroundColor: colors.tones.neutral.background,
  },
  touchTarget: { flex: 1, minHeight: HEIGHT.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.input - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.background },
}));
