import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EmployerJob, JobState } from '../../api/schema';
import { useLocale } from '../../hooks/useLocale';
import { formatJobStatus, getOwnJobTitle } from '../../lib/employerJobFormat';
import type { JobAction } from '../../lib/jobActions';
import { joinDetails } from '../../lib/text';
import { HEIGHT, SPACING, type ToneName } from '../../theme';
import { JobThumbnail } from '../job/JobCover';
import { HiddenJobBanner } from '../safety/HiddenJobBanner';
import {
  Badge,
  Banner,
  Card,
  Divider,
  IconButton,
  Skeleton,
  SummarySkeleton,
  Text,
  TextLink,
  Touchable,
} from '../ui';

const THUMBNAIL_SIZE = 48;

const TONE_BY_STATE: Record<JobState, ToneName> = {
  draft: 'warning',
  open: 'success',
  closed: 'neutral',
  hidden: 'danger',
};

interface EmployerJobCardProps {
  job: EmployerJob;
  isReopening: boolean;
  onPress: () => void;
  onMenuPress: () => void;
  onAction: (action: JobAction) => void;
}

export function EmployerJobCard(props: EmployerJobCardProps): React.JSX.Element {
  const { job, onPress, onMenuPress } = props;
  const { t } = useTranslation();
  const locale = useLocale();
  const title = getOwnJobTitle(job, t);

  return (
    <Card isPadded={false}>
      <View style={styles.row}>
        <Touchable onPress={onPress} style={styles.summary}>
          <JobThumbnail job={job} size={THUMBNAIL_SIZE} />
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <View style={styles.details}>
              <Badge tone={TONE_BY_STATE[job.state]} label={t(`employerJobs.state.${job.state}`)} />
              <Text variant="caption" color="textMuted">
                {formatJobStatus(job, locale, t)}
              </Text>
            </View>
          </View>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          color="textMuted"
          label={t('employerJobs.actionsFor', { title })}
          onPress={onMenuPress}
        />
      </View>
      <JobNotice {...props} />
      <Divider />
      <JobCardFooter {...props} />
    </Card>
  );
}

function JobNotice({ job, isReopening, onAction }: EmployerJobCardProps): React.JSX.Element | null {
  const { t } = useTranslation();

  if (job.state === 'hidden') {
    return <HiddenJobBanner reason={job.hidden_reason} style={styles.notice} />;
  }
  if (job.is_expiring) {
    const renewAction = {
      label: t('employerJobs.renew'),
      isDisabled: isReopening,
      onPress: () => onAction('reopen'),
    };
    return (
      <Banner
        tone="warning"
        icon="time"
        message={t('employerJobs.expiryNotice')}
        action={renewAction}
        style={styles.notice}
      />
    );
  }
  return null;
}

function JobCardFooter({
  job,
  isReopening,
  onPress,
  onAction,
}: EmployerJobCardProps): React.JSX.Element {
  const { t } = useTranslation();

  if (job.state === 'draft') {
    return (
      <Touchable onPress={() => onAction('edit')} style={styles.counts}>
        <Text variant="label" color="accent">
          {t('employerJobs.finishDraft')}
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={[styles.counts, styles.fill]}>
        <View style={styles.details}>
          <Text variant="label">
            {t('employerJobs.applicants', { count: job.applicant_count })}
          </Text>
          {job.new_applicant_count > 0 && (
            <Badge
              tone="accent"
              label={t('employerJobs.newApplicants', { count: job.new_applicant_count })}
            />
          )}
        </View>
        {job.state !== 'closed' && (
          <Text variant="caption" color="textMuted">
            {joinDetails([
              t('employerJobs.views', { count: job.view_count }),
              t('employerJobs.hired', { hiredCount: job.hired_count, openings: job.openings }),
            ])}
          </Text>
        )}
      </Touchable>
      {job.state === 'closed' && (
        <TextLink
          size="small"
          label={t('employerJobs.actions.reopen')}
          isDisabled={isReopening}
          onPress={() => onAction('reopen')}
          style={styles.reopenLink}
        />
      )}
    </View>
  );
}

export function EmployerJobCardSkeleton(): React.JSX.Element {
  return (
    <Card isPadded={false}>
      <View style={styles.skeletonHeader}>
        <SummarySkeleton imageSize={THUMBNAIL_SIZE} />
      </View>
      <Divider />
      <View style={styles.counts}>
        <Skeleton width="30%" height={12} />
        <Skeleton width="40%" height={10} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.card,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: SPACING.xs },
  details: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
  notice: { marginHorizontal: SPACING.card, marginBottom: SPACING.card },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: HEIGHT.touchTarget,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.sm,
  },
  reopenLink: { marginRight: 0 },
  skeletonHeader: { padding: SPACING.card },
});
