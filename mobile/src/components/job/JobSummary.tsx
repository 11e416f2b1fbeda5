import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { JobCard } from '../../api/schema';
import { useLocale } from '../../hooks/useLocale';
import { getCityName } from '../../lib/cities';
import { getJobTitle } from '../../lib/jobFormat';
import { SPACING } from '../../theme';
import { DetailLine, Text } from '../ui';
import { JobThumbnail, type JobCoverFields } from './JobCover';

const THUMBNAIL_SIZE = 48;
/** Below this width for the title, `trailing` wraps under it. */
const MIN_TITLE_WIDTH = 140;

interface JobSummaryProps {
  job: JobCoverFields & Pick<JobCard, 'title'>;
  companyName?: string;
  /** Follows `companyName` on the line under the title. */
  details?: string;
  /** A badge or a chevron. */
  trailing?: ReactNode;
}

/** A thumbnail, title and subtitle that identify a job inside another card or screen. */
export function JobSummary({
  job,
  companyName = '',
  details = '',
  trailing,
}: JobSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <JobThumbnail job={job} size={THUMBNAIL_SIZE} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {getJobTitle(job, t)}
          </Text>
          <DetailLine name={companyName} details={details} />
        </View>
        {trailing}
      </View>
    </View>
  );
}

interface JobWithCompanyProps {
  job: JobCard;
  trailing?: ReactNode;
}

/** A JobSummary whose subtitle is the company and the city. */
export function JobWithCompany({ job, trailing }: JobWithCompanyProps): React.JSX.Element {
  const cityName = getCityName(job.city_id, useLocale());
  return (
    <JobSummary job={job} companyName={job.company.name} details={cityName} trailing={trailing} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 6,
  },
  texts: { flexGrow: 1, flexBasis: MIN_TITLE_WIDTH },
});
