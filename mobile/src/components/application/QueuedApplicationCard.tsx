import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OutboxItem } from '../../outbox/types';
import { SPACING } from '../../theme';
import { JobSummary } from '../job/JobSummary';
import { WaitingStatus } from '../outbox/WaitingStatus';
import { Badge, Button, Card, IconText, Text } from '../ui';

interface QueuedApplicationCardProps {
  item: OutboxItem<'application'>;
  onEdit: () => void;
  onDismiss: () => void;
}

/** An application in the outbox. A refused one shows its reason and keeps its note. */
export function QueuedApplicationCard({
  item,
  onEdit,
  onDismiss,
}: QueuedApplicationCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { job, note } = item.payload;

  if (!item.refusal) {
    return (
      <Card>
        <JobSummary job={job} companyName={job.company.name} />
        <WaitingStatus item={item} />
      </Card>
    );
  }
  return (
    <Card>
      <JobSummary
        job={job}
        companyName={job.company.name}
        trailing={<Badge tone="danger" label={t('application.notSent')} />}
      />
      <IconText
        icon="alert-circle"
        variant="label"
        color="danger"
        text={t(`errors.${item.refusal.code}`)}
      />
      {note !== '' && (
        <Text selectable variant="caption" color="textMuted">
          {note}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button label={t('common.dismiss')} variant="secondary" size="small" onPress={onDismiss} />
        <Button
          label={t('application.review')}
          variant="tinted"
          size="small"
          onPress={onEdit}
          style={styles.mainButton}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
});
