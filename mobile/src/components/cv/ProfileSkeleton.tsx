import { StyleSheet, View } from 'react-native';

import { HEIGHT, RADIUS, SPACING } from '../../theme';
import { BadgeGroup, Card, ICON_TILE_SIZE, Skeleton, SummarySkeleton } from '../ui';

export function ProfileSkeleton(): React.JSX.Element {
  return (
    <>
      <View style={styles.identity}>
        <Skeleton width={68} height={68} />
        <View style={styles.lines}>
          <Skeleton width="60%" height={20} />
          <Skeleton width="40%" />
        </View>
      </View>
      <Skeleton height={HEIGHT.touchTarget} radius={RADIUS.input} />
      <Card>
        <Skeleton width="30%" height={18} />
        <SummarySkeleton imageSize={ICON_TILE_SIZE} />
        <SummarySkeleton imageSize={ICON_TILE_SIZE} />
      </Card>
      <Card>
        <Skeleton width="30%" height={18} />
        <BadgeGroup>
          <Skeleton width={88} height={HEIGHT.badge} />
          <Skeleton width={56} height={HEIGHT.badge} />
          <Skeleton width={72} height={HEIGHT.badge} />
        </BadgeGroup>
      </Card>
      <Card>
        <Skeleton width="30%" height={18} />
        <Skeleton />
        <Skeleton />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
