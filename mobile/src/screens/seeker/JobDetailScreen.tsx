import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Job } from '../../api/schema';
import { JobDetailBody, type PartialJob } from '../../components/job/JobDetailBody';
import { JobDetailSkeleton, JobTextFallback } from '../../components/job/JobDetailFallback';
import { JobFootnotes } from '../../components/job/JobFootnotes';
import { JobMap } from '../../components/location/JobMap';
import { JobGallery } from '../../components/media/JobGallery';
import { HiddenJobBanner } from '../../components/safety/HiddenJobBanner';
import {
  Banner,
  CoverHeader,
  isUnavailableError,
  QueryFallback,
  Screen,
  StackHeader,
  StaleDataBanner,
  useCoverScroll,
} from '../../components/ui';
import { useCachedJobCard, useJob, useRecordJobView } from '../../data/jobs';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { hasPrivateMedia } from '../../lib/jobMedia';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme';
import { JobDetailActions } from './JobDetailActions';
import { JobDetailFooter } from './JobDetailFooter';

const COVER_HEIGHT_BELOW_STATUS_BAR = 208;

export function JobDetailScreen({ route }: RootScreenProps<'JobDetail'>): React.JSX.Element {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const jobQuery = useJob(jobId);
  const cachedCard = useCachedJobCard(jobId);
  const coverHeight = useSafeAreaInsets().top + COVER_HEIGHT_BELOW_STATUS_BAR;
  useRefetchOnFocus(jobQuery);

  // The card of a hidden job has no content to show.
  const job = jobQuery.data ?? (cachedCard?.state === 'hidden' ? undefined : cachedCard);
  if (!job && jobQuery.isPending) {
    return <JobDetailSkeleton coverHeight={coverHeight} />;
  }
  if (!job || isUnavailableError(jobQuery.error)) {
    return (
      <Screen>
        <StackHeader />
        <QueryFallback query={jobQuery} errorTitle={t('job.loadFailed')} />
      </Screen>
    );
  }
  return <JobDetailContent key={jobId} job={job} jobQuery={jobQuery} coverHeight={coverHeight} />;
}

interface JobDetailContentProps {
  job: PartialJob;
  jobQuery: UseQueryResult<Job>;
  coverHeight: number;
}

function JobDetailContent({
  job,
  jobQuery,
  coverHeight,
}: JobDetailContentProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const coverScroll = useCoverScroll(coverHeight);
  useRecordJobView(job.id);

  function openMediaViewer(initialIndex: number): void {
    const { media = [] } = job;
    navigation.navigate('MediaViewer', { media, initialIndex, isPrivate: hasPrivateMedia(job) });
  }

  return (
    <Screen isEdgeToEdge>
      <CoverHeader
        title={job.title}
        isSolid={coverScroll.isSolid}
        actions={jobQuery.data && <JobDetailActions job={jobQuery.data} />}
      />
      <ScrollView onScroll={coverScroll.onScroll} scrollEventThrottle={16}>
        <JobGallery job={job} height={coverHeight} onOpen={openMediaViewer} />
        <View style={styles.content}>
          <StaleDataBanner query={jobQuery} />
          {job.state === 'hidden' && <HiddenJobBanner reason={job.hidden_reason} />}
          {job.state === 'closed' && (
            <Banner
              tone="neutral"
              icon="lock-closed"
              title={t('job.closedTitle')}
              message={t('job.closedMessage')}
            />
          )}
          <JobDetailBody
            job={job}
            onCompanyPress={() => navigation.navigate('CompanyProfile', { company: job.company })}
          >
            {jobQuery.data && <JobMap job={jobQuery.data} />}
            {jobQuery.data ? <JobFootnotes job={job} /> : <JobTextFallback query={jobQuery} />}
          </JobDetailBody>
        </View>
      </ScrollView>
      <JobDetailFooter job={job} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.screen, paddingBottom: SPACING.xl },
});
