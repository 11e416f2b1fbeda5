import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Alert } from '../../api/schema';
import { useLocale } from '../../hooks/useLocale';
import { formatDayAndTime } from '../../lib/dateFormat';
import { describeFilter } from '../../lib/searchFormat';
import { HEIGHT, SPACING } from '../../theme';
import {
  Card,
  Divider,
  ICON_TILE_SIZE,
  IconButton,
  IconTile,
  Skeleton,
  SummarySkeleton,
  Switch,
  Text,
  Touchable,
} from '../ui';

interface AlertCardProps {
  alert: Alert;
  onPress: () => void;
  onToggle: () => void;
  onDelete: () => void;
}

export function AlertCard({
  alert,
  onPress,
  onToggle,
  onDelete,
}: AlertCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { title, details } = describeFilter(alert, useLocale(), t);

  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        <Touchable onPress={onPress} style={styles.summary}>
          <IconTile
            icon={alert.active ? 'notifications' : 'notifications-off'}
            tone={alert.active ? 'accent' : 'neutral'}
          />
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {details.join('\u00A0· ')}
            </Text>
          </View>
        </Touchable>
        <Switch
          // A recycled row must not animate from the previous alert's value.
          key={alert.id}
          label={t('alerts.toggle', { title })}
          value={alert.active}
          onChange={onToggle}
        />
      </View>
      <Divider />
      <View style={styles.footer}>
        <Text variant="caption" color="textMuted" style={styles.texts}>
          {formatAlertStatus(alert, t)}
        </Text>
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('alerts.delete', { title })}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

export function AlertCardSkeleton(): React.JSX.Element {
  return (
    <Card isPadded={false}>
      <View style={styles.skeletonHeader}>
        <SummarySkeleton
          imageSize={ICON_TILE_SIZE}
          trailing={<Skeleton width={50} height={30} />}
        />
      </View>
      <Divider />
      <View style={styles.footer}>
        <Skeleton width="45%" height={10} />
      </View>
    </Card>
  );
}

function formatAlertStatus(alert: Alert, t: TFunction): string {
  if (!alert.active) {
    return t('alerts.inactive');
  }
  return alert.last_run_at
    ? t('alerts.lastNotification', { time: formatDayAndTime(alert.last_run_at, t) })
    : t('alerts.noNotifications');
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.card },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.card,
    paddingRight: SPACING.xs,
  },
  texts: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEIGHT.touchTarget,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.xs,
  },
  skeletonHeader: { padding: SPACING.card },
});
