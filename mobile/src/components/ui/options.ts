import type { IconName } from '../../theme';

export type OptionValue = string | number;

/** One choice of a chip group, segmented control or option sheet. */
export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  icon?: IconName;
}

/** Returns `values` without `value` when it is present, and with it appended otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
