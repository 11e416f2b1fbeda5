import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/dependencies';

/** A test selects a value by typing it. */
export function FakeDateTimePicker({ label, onChange }: DateTimePickerProps): React.JSX.Element {
  return <TextInput aria-label={label} onChangeText={onChange} />;
}
