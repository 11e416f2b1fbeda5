import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DeliveryStatus } from '../../lib/chatEntries';
import { SPACING, type ForegroundName, type IconName } from '../../theme';
import { Icon, Text } from '../ui';

export const ICON_BY_STATUS: Record<DeliveryStatus, IconName> = {
  waiting: 'time-outline',
  rateLimited: 'hourglass-outline',
  sending: 'time-outline',
  refused: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
};

interface DeliveryLabelProps {
  status: DeliveryStatus;
  color: ForegroundName;
}

export function DeliveryLabel({ status, color }: DeliveryLabelProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <Icon name={ICON_BY_STATUS[status]} size={14} color={color} />
      <Text variant="captionMedium" color={color} style={styles.text}>
        {t(`chat.status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
