import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { CoverHeader, type CoverHeaderProps } from './CoverHeader';
import { Screen } from './Screen';
import { Skeleton, SkeletonGroup } from './Skeleton';

export type CoverHeaderControls = Pick<CoverHeaderProps, 'navigationIcon' | 'actions'>;

interface CoverScreenSkeletonProps extends CoverHeaderControls {
  coverHeight: number;
  /** The Skeletons under the cover. */
  children: ReactNode;
}

/** The loading state of a screen that starts with a cover. */
export function CoverScreenSkeleton({
  coverHeight,
  children,
  ...headerControls
}: CoverScreenSkeletonProps): React.JSX.Element {
  return (
    <Screen isEdgeToEdge>
      <CoverHeader {...headerControls} title="" isSolid={false} isOverImage={false} />
      <SkeletonGroup style={styles.group}>
        <Skeleton height={coverHeight} radius={0} />
        <View style={styles.content}>{children}</View>
      </SkeletonGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, gap: 0, overflow: 'hidden' },
  content: { gap: SPACING.md, padding: SPACING.screen },
});
