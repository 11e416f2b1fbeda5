import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View, type LayoutRectangle, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from './Chip';
import { ChipRow } from './ChipGroup';
import type { Option, OptionValue } from './options';

interface FilterChipRowProps<Value extends OptionValue> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A scrolling row of radio chips above a list. It scrolls the selected chip to its centre. */
export function FilterChipRow<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: FilterChipRowProps<Value>): React.JSX.Element {
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const [centresByValue, setCentresByValue] = useState<Record<OptionValue, number>>({});
  const scrollOffset = Math.max(0, (centresByValue[value] ?? 0) - windowWidth / 2);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  function storeCentre(chipValue: Value, { x, width }: LayoutRectangle): void {
    setCentresByValue((centres) => ({ ...centres, [chipValue]: x + width / 2 }));
  }

  return (
    <ChipRow ref={scrollViewRef} role="radiogroup" label={label}>
      {options.map((option) => (
        <View
          key={option.value}
          onLayout={({ nativeEvent }) => storeCentre(option.value, nativeEvent.layout)}
        >
          <Chip
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
