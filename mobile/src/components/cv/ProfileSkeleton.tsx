import { StyleSheet, View } from 'react-native';

import { HEIGHT, RADIUS, SPACING } from '../../theme';
import { Skeleton } from '../ui';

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
      <Skeleton height={156} radius={RADIUS.card} />
      <Skeleton height={88} radius={RADIUS.card} />
      <Skeleton height={116} radius={RADIUS.card} />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
