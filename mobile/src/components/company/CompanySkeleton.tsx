import { StyleSheet, View } from 'react-native';

import type { CompanySummary } from '../../api/schema';
import { RADIUS, SPACING } from '../../theme';
import { JobRowSkeleton } from '../job/JobRow';
import { CompanyLogo } from '../media/Avatars';
import { CoverScreenSkeleton, Skeleton, Text, type CoverHeaderControls } from '../ui';
import { LOGO_SIZE, LogoFrame, useCompanyCoverHeight } from './CompanyCover';

interface CompanySkeletonProps extends CoverHeaderControls {
  /** What a job already says about the company. */
  company?: CompanySummary;
}

export function CompanySkeleton({
  company,
  ...headerControls
}: CompanySkeletonProps): React.JSX.Element {
  return (
    <CoverScreenSkeleton {...headerControls} coverHeight={useCompanyCoverHeight()}>
      <View style={styles.logo}>
        <LogoFrame>
          {company ? (
            <CompanyLogo company={company} size={LOGO_SIZE} />
          ) : (
            <Skeleton width={LOGO_SIZE} height={LOGO_SIZE} radius={RADIUS.sheet - SPACING.xs} />
          )}
        </LogoFrame>
      </View>
      {company ? <Text variant="title">{company.name}</Text> : <Skeleton width="50%" height={28} />}
      <Skeleton width="60%" height={12} />
      <Skeleton width="45%" height={12} />
      <View style={styles.tiles}>
        <Skeleton width="32%" height={72} radius={RADIUS.card} />
        <Skeleton width="32%" height={72} radius={RADIUS.card} />
        <Skeleton width="32%" height={72} radius={RADIUS.card} />
      </View>
      <Skeleton />
      <Skeleton width="60%" />
      <Skeleton width="35%" height={22} />
      <JobRowSkeleton />
      <JobRowSkeleton />
    </CoverScreenSkeleton>
  );
}

const styles = StyleSheet.create({
  // The frame positions itself from the edge of the cover.
  logo: { margin: -SPACING.screen, marginBottom: -SPACING.sm },
  tiles: { flexDirection: 'row', justifyContent: 'space-between' },
});
