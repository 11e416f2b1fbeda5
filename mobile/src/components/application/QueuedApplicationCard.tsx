import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import type { OutboxItem } from '../../outbox/types';
import { SPACING } from '../../theme';
import { JobSummary } from '../job/JobSummary';
import { WaitingStatus } from '../outbox/WaitingStatus';
import { Banner, Button, Card, ConfirmationSheet, Text } from '../ui';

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
  const cancelSheet = useSheet();
  const { job, note } = item.payload;
  const summary = <JobSummary job={job} companyName={job.company.name} />;

  if (!item.refusal) {
    return (
      <Card>
        {summary}
        <WaitingStatus item={item} />
        <Button
          label={t('application.cancel.action')}
          variant="secondary"
          size="small"
          onPress={cancelSheet.open}
        />
        <ConfirmationSheet
          {...cancelSheet.sheetProps}
          title={t('application.cancel.title')}
          message={t('application.cancel.message')}
          confirmLabel={t('application.cancel.confirm')}
          cancelLabel={t('application.withdraw.cancel')}
          isDestructive
          onConfirm={onDismiss}
        />
      </Card>
    );
  }
  const { code } = item.refusal;
  const canResend = code !== 'job_closed' && code !== 'job_unavailable';
  return (
    <Card>
      {summary}
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t('application.notSent')}
        message={t(`errors.${code}`)}
      />
      {note !== '' && (
        <View>
          <Text variant="label">{t('application.note')}</Text>
          <Text selectable color="textMuted">
            {note}
          </Text>
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          label={t('common.dismiss')}
          variant="secondary"
          size="small"
          onPress={onDismiss}
          style={!canResend && styles.mainButton}
        />
        {canResend && (
          <Button
            label={t('application.review')}
            size="small"
            onPress={onEdit}
            style={styles.mainButton}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
});
