import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { JobCard } from '../../api/schema';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useLocale } from '../../hooks/useLocale';
import {
  formatClosingNotice,
  formatJobAge,
  formatJobLocation,
  getJobTitle,
} from '../../lib/jobFormat';
import { formatPayRange } from '../../lib/pay';
import { RADIUS, SPACING } from '../../theme';
import { ApplicationStatusBadge } from '../application/ApplicationStatusBadge';
import {
  Badge,
  BadgeGroup,
  Card,
  DetailLine,
  DetailList,
  IconText,
  Skeleton,
  Text,
  Touchable,
} from '../ui';
import type { JobItemProps } from './JobCard';
import { JobThumbnail } from './JobCover';
import { SaveJobButton } from './SaveJobButton';

const THUMBNAIL_SIZE = 84;
const NARROW_THUMBNAIL_SIZE = 60;

interface JobRowProps extends JobItemProps {
  /** For a list in which every job is of the same company. */
  isCompanyHidden?: boolean;
}

/** The compact card of every job list but the feed. */
export const JobRow = memo(function JobRow({
  job,
  onPress,
  onToggleSaved,
  isCompanyHidden = false,
}: JobRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();
  const isNarrow = useIsNarrowWindow();
  const companyName = isCompanyHidden ? '' : job.company.name;
  const location = formatJobLocation(job, locale, t);
  const color = job.state === 'open' ? 'text' : 'textMuted';

  return (
    <Card isPadded={false}>
      <Touchable onPress={() => onPress(job)} style={styles.row}>
        <JobThumbnail job={job} size={isNarrow ? NARROW_THUMBNAIL_SIZE : THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <Text
            variant="heading"
            color={color}
            numberOfLines={2}
            style={onToggleSaved && styles.titleBesideButton}
          >
            {getJobTitle(job, t)}
          </Text>
          {isNarrow ? (
            <DetailList details={[companyName, location]} />
          ) : (
            <DetailLine name={companyName} details={location} />
          )}
          {job.state === 'hidden' ? (
            <IconText icon="lock-closed-outline" text={t('errors.job_unavailable')} />
          ) : (
            <>
              <Text variant="bodyStrong" color={color}>
                {formatPayRange(job, t)}
              </Text>
              <JobRowStatus job={job} />
            </>
          )}
        </View>
      </Touchable>
      {onToggleSaved && (
        <SaveJobButton
          job={job}
          onToggle={onToggleSaved}
          variant="plain"
          style={styles.saveButton}
        />
      )}
    </Card>
  );
});

/** Badges when the job is closed, applied to or about to close, and otherwise its type and age. */
function JobRowStatus({ job }: { job: JobCard }): React.JSX.Element {
  const { t } = useTranslation();
  const closingNotice = job.application ? undefined : formatClosingNotice(job, t);

  if (job.state !== 'closed' && !job.application && !closingNotice) {
    return <DetailList details={[t(`terms.jobType.${job.type}`), formatJobAge(job, t)]} />;
  }
  return (
    <BadgeGroup>
      {job.state === 'closed' && <Badge icon="lock-closed" label={t('job.closed')} />}
      {job.application && <ApplicationStatusBadge status={job.application.status} />}
      {closingNotice !== undefined && <Badge tone="warning" label={closingNotice} />}
    </BadgeGroup>
  );
}

export function JobRowSkeleton(): React.JSX.Element {
  const thumbnailSize = useIsNarrowWindow() ? NARROW_THUMBNAIL_SIZE : THUMBNAIL_SIZE;

  return (
    <Card isPadded={false} style={styles.row}>
      <Skeleton width={thumbnailSize} height={thumbnailSize} radius={RADIUS.input} />
      <View style={styles.skeletonLines}>
        <Skeleton width="75%" />
        <Skeleton width="90%" height={10} />
        <Skeleton width="60%" />
        <Skeleton width="45%" height={10} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.card },
  texts: { flex: 1, gap: 2 },
  titleBesideButton: { marginRight: SPACING.xl },
  saveButton: { position: 'absolute', top: 3, right: 2 },
  skeletonLines: { flex: 1, gap: SPACING.md, justifyContent: 'space-around' },
});
