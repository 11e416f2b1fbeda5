import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Application, ApplicationStatus } from '../../api/schema';
import { useColors } from '../../hooks/useColors';
import { countReachedStages, PROGRESS_STAGES } from '../../lib/applicationProgress';
import { getForegroundColor, RADIUS, SPACING, type ForegroundName } from '../../theme';
import { Graphic, Skeleton } from '../ui';

const COLOR_BY_STATUS: Record<ApplicationStatus, ForegroundName> = {
  applied: 'accent',
  shortlisted: 'accent',
  interview: 'accent',
  hired: 'success',
  rejected: 'textMuted',
  withdrawn: 'textMuted',
};

/** One segment for each stage from applied to hired, filled up to the furthest one reached. */
export function StageBar({ application }: { application: Application }): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const reachedCount = countReachedStages(application);
  const reachedColor = getForegroundColor(colors, COLOR_BY_STATUS[application.status]);
  const label = t('application.stageProgress', {
    step: reachedCount,
    total: PROGRESS_STAGES.length,
  });

  return (
    <Graphic label={label} style={styles.bar}>
      {PROGRESS_STAGES.map((stage, index) => (
        <View
          key={stage}
          style={[
            styles.segment,
            { backgroundColor: index < reachedCount ? reachedColor : colors.border },
          ]}
        />
      ))}
    </Graphic>
  );
}

export function StageBarSkeleton(): React.JSX.Element {
  return (
    <View style={styles.bar}>
      {PROGRESS_STAGES.map((stage) => (
        <View key={stage} style={styles.segment}>
          <Skeleton height="100%" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.round },
});
