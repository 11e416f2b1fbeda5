import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { renderAsync } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../dependencies';
import '../i18n';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function renderPicker(mode: DateTimePickerProps['mode'], value: string) {
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  await renderAsync(
    <DateTimePicker mode={mode} label="When" value={value} minDate="2027-03-01" {...callbacks} />,
  );
  const options =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
      : jest.mocked(SystemPicker).mock.lastCall?.[0];

  function selectDate(date: Date) {
    options?.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);
  }
  return { ...callbacks, options, selectDate };
}

it('opens in UTC, whatever the zone of the device', async () => {
  const { options } = await renderPicker('date', '2027-03-28');

  expect(options).toMatchObject({ timeZoneName: 'UTC', value: new Date('2027-03-28T00:00:00Z') });
});

it.each([
  ['date', '2027-03-20', '2027-03-28'],
  ['time', '10:00', '02:30'],
] as const)('reports the selected %s', async (mode, value, expected) => {
  const { onChange, selectDate } = await renderPicker(mode, value);

  selectDate(new Date('2027-03-28T02:30:00Z'));

  expect(onChange).toHaveBeenCalledWith(expected);
});

it('closes after a selection only where it is a dialog', async () => {
  const { onClose, selectDate } = await renderPicker('time', '10:00');

  selectDate(new Date());

  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
