import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMonthName } from '../../lib/dateFormat';
import { capitalizeText } from '../../lib/text';
import { getLocalDateTime } from '../../lib/timeZone';
import { Button, IconButton, Text } from '../ui';
import { OptionGrid, type GridOption } from './OptionGrid';

/** A page of years fills the same grid as the months, so the sheet keeps its height. */
const CELL_COUNT = 12;
const YEAR_PAGE_COUNT = 5;

interface MonthPickerProps {
  /** The ISO date of a month's first day, or an empty string. */
  value: string;
  onChange: (month: string) => void;
}

/** Picks a month up to the current one. Pressing the year shows a grid of years. */
export function MonthPicker({ value, onChange }: MonthPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const [today] = useState(() => getLocalDateTime(Date.now()));
  const [year, setYear] = useState(value ? getLocalDateTime(value).year : today.year);
  const [isPickingYear, setIsPickingYear] = useState(false);

  const minYear = today.year - YEAR_PAGE_COUNT * CELL_COUNT + 1;
  const pageFirstYear = year - ((year - minYear) % CELL_COUNT);
  const yearStep = isPickingYear ? CELL_COUNT : 1;

  function createMonthOption(month: number): GridOption {
    const date = `${year}-${String(month).padStart(2, '0')}-01`;
    return {
      label: capitalizeText(getMonthName(month, t)),
      isSelected: date === value,
      isDisabled: year === today.year && month > today.month,
      onPress: () => onChange(date),
    };
  }

  function createYearOption(optionYear: number): GridOption {
    return {
      label: String(optionYear),
      isSelected: value.startsWith(String(optionYear)),
      isDisabled: false,
      onPress: () => {
        setYear(optionYear);
        setIsPickingYear(false);
      },
    };
  }

  return (
    <>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          label={t('profile.monthPicker.earlier')}
          variant="secondary"
          isDisabled={year - yearStep < minYear}
          onPress={() => setYear(year - yearStep)}
        />
        {isPickingYear ? (
          <Text variant="heading">{`${pageFirstYear}–${pageFirstYear + CELL_COUNT - 1}`}</Text>
        ) : (
          <Button
            label={String(year)}
            accessibilityLabel={t('profile.monthPicker.chooseYear', { year })}
            icon="calendar-outline"
            variant="tinted"
            size="small"
            onPress={() => setIsPickingYear(true)}
          />
        )}
        <IconButton
          icon="chevron-forward"
          label={t('profile.monthPicker.later')}
          variant="secondary"
          isDisabled={year + yearStep > today.year}
          onPress={() => setYear(year + yearStep)}
        />
      </View>
      <OptionGrid
        options={Array.from({ length: CELL_COUNT }, (_, index) =>
          isPickingYear ? createYearOption(pageFirstYear + index) : createMonthOption(index + 1),
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
