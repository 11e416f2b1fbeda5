import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ApplicationEvent, ApplicationEventKind } from '../../api/schema';
import { createStylesHook } from '../../hooks/useColors';
import { formatDayAndTime } from '../../lib/dateFormat';
import { capitalizeText } from '../../lib/text';
import { SPACING, type IconName, type ToneName } from '../../theme';
import { Card, IconTile, Text } from '../ui';
import { TONE_BY_STATUS } from './ApplicationStatusBadge';

const TONE_BY_KIND: Record<ApplicationEventKind, ToneName> = {
  ...TONE_BY_STATUS,
  viewed: 'info',
  job_closed: 'neutral',
};

const ICON_BY_KIND: Record<ApplicationEventKind, IconName> = {
  applied: 'paper-plane',
  viewed: 'eye',
  shortlisted: 'star',
  interview: 'calendar',
  hired: 'checkmark-circle',
  rejected: 'close-circle',
  withdrawn: 'arrow-undo',
  job_closed: 'lock-closed',
};

/** The dated events of an application, latest first. `events` is oldest first. */
export function ApplicationTimeline({ events }: { events: ApplicationEvent[] }): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      {[...events].reverse().map((event, index) => (
        <View key={`${event.kind}:${event.occurred_at}`} accessible style={styles.event}>
          <View style={styles.marker}>
            <IconTile icon={ICON_BY_KIND[event.kind]} tone={TONE_BY_KIND[event.kind]} />
            {index < events.length - 1 && <View style={styles.connector} />}
          </View>
          <View style={styles.texts}>
            <Text variant="bodyStrong">{t(`application.events.${event.kind}`)}</Text>
            <Text variant="caption" color="textMuted">
              {capitalizeText(formatDayAndTime(event.occurred_at, t))}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 0, paddingBottom: 0 },
  event: { flexDirection: 'row', gap: SPACING.md },
  marker: { alignItems: 'center' },
  connector: {
    flexGrow: 1,
    width: 2,
    minHeight: SPACING.md,
    marginVertical: 3,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
  texts: { flex: 1, paddingBottom: SPACING.card },
}));
