import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { InterviewInput } from '../../api/schema';
import { useDependencies } from '../../context/DependenciesContext';
import type { DateTimePickerProps } from '../../dependencies';
import { formatShortDate, formatWeekday } from '../../lib/dateFormat';
import type { InterviewFormValues } from '../../lib/interviewForm';
import { capitalizeText } from '../../lib/text';
import { getLocalIsoDate } from '../../lib/timeZone';
import { SPACING } from '../../theme';
import { Field, SelectField } from '../ui';

// The two fields stack where these widths do not fit.
const MIN_DATE_WIDTH = 182;
const MIN_TIME_WIDTH = 98;

type PickerMode = DateTimePickerProps['mode'];

interface DateTimeFieldsProps {
  control: Control<InterviewFormValues, unknown, InterviewInput>;
}

/** The date and the time, side by side. They share one error message. */
export function DateTimeFields({ control }: DateTimeFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const { fontScale } = useWindowDimensions();
  const [pickerMode, setPickerMode] = useState<PickerMode>();
  const [today] = useState(() => getLocalIsoDate(Date.now()));
  const { field: date } = useController({ control, name: 'date', rules: { deps: 'time' } });
  const { field: time, fieldState } = useController({ control, name: 'time' });
  const pickedField = pickerMode === 'date' ? date : time;

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setPickerMode(mode === pickerMode ? undefined : mode);
  }

  return (
    <>
      <Field
        label={t('interview.form.time')}
        isLabelHidden
        hint={t('interview.form.timeZoneHint')}
        error={fieldState.error?.message}
      >
        <View style={styles.row}>
          <SelectField
            label={t('interview.form.date')}
            value={capitalizeText(
              `${formatWeekday(date.value, t)} ${formatShortDate(date.value, t)}`,
            )}
            onPress={() => togglePicker('date')}
            style={{ flexGrow: 3, flexShrink: 1, flexBasis: MIN_DATE_WIDTH * fontScale }}
          />
          <SelectField
            label={t('interview.form.time')}
            value={time.value}
            onPress={() => togglePicker('time')}
            style={{ flexGrow: 1, flexBasis: MIN_TIME_WIDTH * fontScale }}
          />
        </View>
      </Field>
      {pickerMode && (
        <DateTimePicker
          key={pickerMode}
          mode={pickerMode}
          label={t(`interview.form.${pickerMode}`)}
          value={pickedField.value}
          minDate={today}
          onChange={pickedField.onChange}
          onClose={() => setPickerMode(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
