import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../dependencies';
import { useActiveColorScheme, useColors } from '../hooks/useColors';
import { useLocale } from '../hooks/useLocale';

const MONDAY = 1;

/** Both have a 24-hour clock and weeks that start on Monday. */
const IOS_LOCALES = { sq: 'sq_AL', en: 'en_GB' };

type Mode = DateTimePickerProps['mode'];

interface SystemPickerOptions {
  mode: Mode;
  value: Date;
  minimumDate: Date | undefined;
  timeZoneName: string;
  onValueChange: (event: unknown, date: Date) => void;
}

export function DateTimePicker(props: DateTimePickerProps): React.JSX.Element {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}

function DialogPicker(props: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    const options = buildOptions(props);
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (event, date) => {
        options.onValueChange(event, date);
        props.onClose();
      },
      onDismiss: props.onClose,
    });
  });

  useEffect(() => openDialog(), []);
  return null;
}

function InlinePicker(props: DateTimePickerProps): React.JSX.Element {
  const locale = useLocale();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();

  return (
    <SystemPicker
      {...buildOptions(props)}
      accessibilityLabel={props.label}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={IOS_LOCALES[locale]}
      accentColor={colors.accent}
      themeVariant={colorScheme}
      style={styles.inlinePicker}
    />
  );
}

/** The picker runs in UTC, so neither the device's zone nor a clock change alters the selection. */
function buildOptions({
  mode,
  value,
  minDate,
  onChange,
}: DateTimePickerProps): SystemPickerOptions {
  return {
    mode,
    value: parseValue(mode, value),
    minimumDate: mode === 'date' ? parseValue(mode, minDate) : undefined,
    timeZoneName: 'UTC',
    onValueChange: (_event, date) => onChange(formatValue(mode, date)),
  };
}

function parseValue(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T00:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue(mode: Mode, date: Date): string {
  const timestamp = date.toISOString();
  return mode === 'date' ? timestamp.slice(0, 10) : timestamp.slice(11, 16);
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
