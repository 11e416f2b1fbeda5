import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme';
import { JobRowSkeleton } from '../job/JobRow';
import { CoverScreenSkeleton, Skeleton, type CoverHeaderControls } from '../ui';
import { LOGO_SIZE, LogoFrame, useCompanyCoverHeight } from './CompanyCover';

export function CompanySkeleton(headerControls: CoverHeaderControls): React.JSX.Element {
  return (
    <CoverScreenSkeleton {...headerControls} coverHeight={useCompanyCoverHeight()}>
      <View style={styles.logo}>
        <LogoFrame>
          <Skeleton width={LOGO_SIZE} height={LOGO_SIZE} radius={RADIUS.sheet - SPACING.xs} />
        </LogoFrame>
      </View>
      <Skeleton width="50%" height={24} />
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
