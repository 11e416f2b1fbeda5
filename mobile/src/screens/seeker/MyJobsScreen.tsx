import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, SegmentedControl, TabHeader } from '../../components/ui';
import {
  MY_JOBS_SEGMENTS,
  type MyJobsSegment,
  type SeekerTabParamList,
} from '../../navigation/routes';
import { SPACING } from '../../theme';
import { AlertsSegment } from '../search/AlertsSegment';
import { ApplicationsSegment } from './ApplicationsSegment';
import { SavedJobsSegment } from './SavedJobsSegment';

const CONTENT_BY_SEGMENT: Record<MyJobsSegment, ComponentType> = {
  applications: ApplicationsSegment,
  saved: SavedJobsSegment,
  alerts: AlertsSegment,
};

export function MyJobsScreen({
  navigation,
  route,
}: BottomTabScreenProps<SeekerTabParamList, 'MyJobs'>): React.JSX.Element {
  const { t } = useTranslation();
  const activeSegment = route.params?.segment ?? 'applications';
  const SegmentContent = CONTENT_BY_SEGMENT[activeSegment];
  const options = MY_JOBS_SEGMENTS.map((value) => ({
    value,
    label: t(`myJobs.segments.${value}`),
  }));

  return (
    <Screen>
      <TabHeader icon="bookmark" title={t('myJobs.title')} />
      <View style={styles.segments}>
        <SegmentedControl
          options={options}
          value={activeSegment}
          onChange={(segment) => navigation.setParams({ segment })}
        />
      </View>
      <SegmentContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: {
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
