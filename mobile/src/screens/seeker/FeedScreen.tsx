import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TradeId } from '../../api/schema';
import { JobCard, JobCardSkeleton } from '../../components/job/JobCard';
import { TradeFilter } from '../../components/job/TradeFilter';
import { LocationChip } from '../../components/location/LocationChip';
import { EmptyState, PaginatedList, Screen, TabHeader } from '../../components/ui';
import { useFeed } from '../../data/feed';
import { useProfile } from '../../data/profile';
import { useToggleSavedJob } from '../../data/savedJobs';
import { useOpenJob } from '../../hooks/useOpenJob';
import { useSheet } from '../../hooks/useSheet';
import { NewAlertSheet } from '../search/NewAlertSheet';

export function FeedScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tradeId, setTradeId] = useState<TradeId>();
  const feedQuery = useFeed(tradeId);
  const profile = useProfile().data;
  const openJob = useOpenJob();
  const toggleSavedJob = useToggleSavedJob();
  const newAlertSheet = useSheet();

  const emptyAction =
    tradeId === undefined
      ? { label: t('feed.refresh'), onPress: () => void feedQuery.refetch() }
      : { label: t('feed.showAllTrades'), onPress: () => setTradeId(undefined) };

  return (
    <Screen>
      <TabHeader
        icon="briefcase"
        title={t('feed.title')}
        action={
          <LocationChip
            profileCityId={profile?.city_id}
            onChangeCity={() => navigation.navigate('CvEditor')}
          />
        }
      />
      <TradeFilter
        value={tradeId}
        desiredTradeIds={profile?.desired_trades}
        onChange={setTradeId}
      />
      <PaginatedList
        // Each trade's list starts at the top.
        key={tradeId}
        query={feedQuery}
        skeleton={<JobCardSkeleton />}
        errorTitle={t('feed.loadFailed')}
        emptyState={
          <EmptyState
            illustration="noResults"
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
            action={{ label: t('alerts.create'), onPress: newAlertSheet.open }}
            secondaryAction={emptyAction}
          />
        }
        renderItem={(job) => <JobCard job={job} onPress={openJob} onToggleSaved={toggleSavedJob} />}
      />
      <NewAlertSheet {...newAlertSheet.sheetProps} initialTradeId={tradeId} />
    </Screen>
  );
}
