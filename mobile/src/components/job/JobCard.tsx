import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { JobCard as JobCardData, MatchReason } from '../../api/schema';
import { createStylesHook } from '../../hooks/useColors';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useLocale } from '../../hooks/useLocale';
import { formatJobAge, formatJobLocation } from '../../lib/jobFormat';
import { joinDetails } from '../../lib/text';
import { HEIGHT, RADIUS, SPACING, type IconName } from '../../theme';
import { ApplicationStatusBadge } from '../application/ApplicationStatusBadge';
import { CompanyLogo } from '../media/Avatars';
import { Badge, BadgeGroup, Card, DetailLine, Skeleton, Text, Touchable } from '../ui';
import { BenefitBadges } from './BenefitBadges';
import { JobCover } from './JobCover';
import { JobPay } from './JobPay';
import { SaveJobButton } from './SaveJobButton';

const COVER_ASPECT_RATIO = 2.4;
const LOGO_SIZE = 42;
const MAX_BENEFIT_BADGES = 2;

const ICON_BY_MATCH_REASON: Record<MatchReason, IconName> = {
  nearby: 'navigate',
  desired_trade: 'star',
};

export interface JobItemProps {
  job: JobCardData;
  /** Must be stable, like `onToggleSaved`, or every item of a list renders on each change. */
  onPress: (job: JobCardData) => void;
  /** Undefined hides the bookmark. */
  onToggleSaved?: (job: JobCardData) => void;
}

/** The image-led card of the feed. */
export const JobCard = memo(function JobCard({
  job,
  onPress,
  onToggleSaved,
}: JobItemProps): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();
  const styles = useStyles();

  return (
    <Card isPadded={false}>
      <Touchable onPress={() => onPress(job)}>
        <JobCover job={job} style={styles.cover} />
        <View style={styles.body}>
          <View style={styles.row}>
            <CompanyLogo company={job.company} size={LOGO_SIZE} />
            <View style={styles.titles}>
              <Text variant="heading" numberOfLines={2}>
                {job.title}
              </Text>
              <DetailLine name={job.company.name} details={formatJobLocation(job, locale, t)} />
            </View>
          </View>
          <JobCardTerms job={job} />
        </View>
        {job.match_reason && (
          <Badge
            tone="accent"
            icon={ICON_BY_MATCH_REASON[job.match_reason]}
            label={t(`job.matchReason.${job.match_reason}`)}
            style={styles.matchReason}
          />
        )}
      </Touchable>
      {onToggleSaved && (
        <SaveJobButton
          job={job}
          onToggle={onToggleSaved}
          variant="floating"
          style={styles.saveButton}
        />
      )}
    </Card>
  );
});

/** The pay, the age and the badges. A narrow card shows the type beside the age instead. */
function JobCardTerms({ job }: { job: JobCardData }): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const typeName = t(`terms.jobType.${job.type}`);

  return (
    <>
      <View style={!isNarrow && styles.payRow}>
        <JobPay job={job} size="regular" />
        <Text variant="caption" color="textMuted">
          {joinDetails([isNarrow && typeName, formatJobAge(job, t)])}
        </Text>
      </View>
      <BadgeGroup>
        {!isNarrow && <Badge label={typeName} />}
        <JobHighlights job={job} />
      </BadgeGroup>
    </>
  );
}

/** The status or the reply badge takes the place of the benefits, so that the badges fit one row. */
function JobHighlights({ job }: { job: JobCardData }): React.JSX.Element {
  const { t } = useTranslation();

  if (job.application) {
    return <ApplicationStatusBadge status={job.application.status} />;
  }
  if (job.company.replies_within_day) {
    return <Badge tone="success" icon="flash" label={t('job.repliesInDay')} />;
  }
  return <BenefitBadges benefits={job.benefits.slice(0, MAX_BENEFIT_BADGES)} />;
}

export function JobCardSkeleton(): React.JSX.Element {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      <View style={styles.cover} />
      <View style={styles.body}>
        <View style={styles.row}>
          <Skeleton width={LOGO_SIZE} height={LOGO_SIZE} radius={RADIUS.input} />
          <View style={styles.skeletonLines}>
            <Skeleton width="70%" />
            <Skeleton width="50%" height={10} />
          </View>
        </View>
        <Skeleton width="55%" height={18} />
        <BadgeGroup>
          <Skeleton width={90} height={HEIGHT.badge} />
          <Skeleton width={120} height={HEIGHT.badge} />
        </BadgeGroup>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { aspectRatio: COVER_ASPECT_RATIO, backgroundColor: colors.tones.neutral.background },
  body: { gap: SPACING.sm, padding: SPACING.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  payRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  matchReason: { position: 'absolute', top: 10, left: 10, backgroundColor: colors.background },
  saveButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  skeletonLines: { flex: 1, gap: SPACING.sm },
}));
