import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { announceMessage } from '../../hooks/useAnnouncement';
import { HEIGHT, SPACING } from '../../theme';
import { IconButton, Text } from '../ui';

interface OpeningsStepperProps {
  label: string;
  /** From 1 to `maximum`. */
  value: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function OpeningsStepper({
  label,
  value,
  maximum,
  onChange,
}: OpeningsStepperProps): React.JSX.Element {
  const { t } = useTranslation();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    announceMessage(String(nextValue));
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <IconButton
        icon="remove"
        variant="secondary"
        label={t('jobForm.decreaseOpenings')}
        isDisabled={value <= 1}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="heading" isCentered style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="secondary"
        label={t('jobForm.increaseOpenings')}
        isDisabled={value >= maximum}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
  value: { minWidth: HEIGHT.touchTarget },
});
