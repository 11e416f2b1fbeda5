import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPayFigures, type PayRange } from '../../lib/pay';
import { SPACING } from '../../theme';
import { Text } from '../ui';

const TEXT_PROPS_BY_SIZE = {
  regular: { figures: { variant: 'amount' }, unit: { variant: 'caption' } },
  large: { figures: { variant: 'title', color: 'accent' }, unit: { variant: 'body' } },
} as const;

interface JobPayProps {
  job: PayRange;
  size: keyof typeof TEXT_PROPS_BY_SIZE;
}

/** The pay figures with a smaller unit after them, or "Negotiable". */
export function JobPay({ job, size }: JobPayProps): React.JSX.Element {
  const { t } = useTranslation();
  const textProps = TEXT_PROPS_BY_SIZE[size];
  const figures = formatPayFigures(job, t);

  return (
    <View style={styles.row}>
      <Text {...textProps.figures}>{figures ?? t('format.negotiable')}</Text>
      {figures !== undefined && (
        <Text {...textProps.unit} color="textMuted">
          {t('format.currencyPerMonth')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
