import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Chip, CHIP_TOUCH_PADDING } from './Chip';
import { Field } from './Field';
import { toggleValue, type Option, type OptionValue } from './options';

interface ChipContainerProps {
  children: ReactNode;
  role?: 'group' | 'radiogroup';
  /** Names the group for screen readers. */
  label?: string;
}

/** Lays chips out in wrapping rows. */
export function ChipGroup({
  children,
  role = 'group',
  label,
}: ChipContainerProps): React.JSX.Element {
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

/** A ChipGroup under its visible label. */
export function ChipField(props: ChipContainerProps & { label: string }): React.JSX.Element {
  return (
    <Field label={props.label}>
      <ChipGroup {...props} />
    </Field>
  );
}

/** One horizontally scrolling row of chips. It spans the screen and adds the screen padding. */
export function ChipRow({
  children,
  role = 'group',
  label,
  ref,
}: ChipContainerProps & { ref?: Ref<ScrollView> }): React.JSX.Element {
  return (
    <View role={role} aria-label={label}>
      <ScrollView
        ref={ref}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

interface SingleSelectChipsProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

/** Radio chips, to be placed in a ChipGroup or ChipRow. */
export function SingleSelectChips<Value extends OptionValue>({
  options,
  value,
  onChange,
  isDisabled,
}: SingleSelectChipsProps<Value>): React.JSX.Element {
  return (
    <>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </>
  );
}

interface MultiSelectChipsProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Checkbox chips, to be placed in a ChipGroup or ChipRow. */
export function MultiSelectChips<Value extends OptionValue>({
  options,
  values,
  onChange,
}: MultiSelectChipsProps<Value>): React.JSX.Element {
  return (
    <>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="checkbox"
          label={option.label}
          icon={option.icon}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(toggleValue(values, option.value))}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -CHIP_TOUCH_PADDING,
  },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs },
});
