import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import { formatRelativeTimeAfterVerb } from '../../lib/dateFormat';
import { getOwnJobTitle } from '../../lib/employerJobFormat';
import type { OutboxItem } from '../../outbox/types';
import { SPACING } from '../../theme';
import { WaitingStatus } from '../outbox/WaitingStatus';
import { Banner, Button, Card, Chevron, ConfirmationSheet, IconText } from '../ui';
import { JobInputSummary } from './JobInputSummary';

interface QueuedJobCardProps {
  item: OutboxItem<'job'>;
  isUploading: boolean;
  onEdit: () => void;
  onDiscard: () => void;
}

/** A job, or an edit of one, that is waiting in the outbox or that the server refused. */
export function QueuedJobCard({
  item,
  isUploading,
  onEdit,
  onDiscard,
}: QueuedJobCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const discardSheet = useSheet();
  const { jobId, input, shouldPublish } = item.payload;
  const title = getOwnJobTitle(input, t);
  const summary = (
    <JobInputSummary
      jobId={jobId}
      input={input}
      trailing={!item.refusal && <Chevron />}
      details={t('employerJobs.edited', { time: formatRelativeTimeAfterVerb(item.createdAt, t) })}
    />
  );

  if (!item.refusal) {
    return (
      <Card onPress={onEdit}>
        {summary}
        {isUploading ? (
          <IconText
            icon="cloud-upload-outline"
            variant="label"
            color="accent"
            text={t('media.uploading.title')}
          />
        ) : (
          <WaitingStatus item={item} />
        )}
      </Card>
    );
  }
  return (
    <Card>
      {summary}
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t(shouldPublish ? 'employerJobs.queued.notPublished' : 'common.notSaved')}
        message={t(`errors.${item.refusal.code}`)}
      />
      <View style={styles.buttons}>
        <Button
          label={t('employerJobs.queued.discard')}
          variant="secondary"
          size="small"
          onPress={discardSheet.open}
        />
        <Button
          label={t('employerJobs.queued.edit')}
          size="small"
          onPress={onEdit}
          style={styles.mainButton}
        />
      </View>
      <ConfirmationSheet
        {...discardSheet.sheetProps}
        title={t('employerJobs.queued.discardTitle')}
        message={t('employerJobs.queued.discardMessage', { title })}
        confirmLabel={t('employerJobs.queued.discard')}
        isDestructive
        onConfirm={onDiscard}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
});
