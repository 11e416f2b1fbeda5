import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { Banner } from '../ui';

/** The first line of a seeker's chat. */
export function PaymentWarning(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Banner
      tone="info"
      icon="shield-checkmark"
      message={t('safety.neverPay')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.screen, marginVertical: SPACING.md },
});
