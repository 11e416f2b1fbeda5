import { useTranslation } from 'react-i18next';

import type { ApplicationStatus, HiringSummary } from '../../api/schema';
import { formatInteger } from '../../lib/numberFormat';
import { StatisticRow, StatisticTile } from '../ui';

interface HiringSummaryTilesProps {
  /** Undefined shows a dash for each count, and the tiles still open their lists. */
  summary: HiringSummary | undefined;
  onApplicationsPress: (status: ApplicationStatus) => void;
  onOpenJobsPress: () => void;
}

export function HiringSummaryTiles({
  summary,
  onApplicationsPress,
  onOpenJobsPress,
}: HiringSummaryTilesProps): React.JSX.Element {
  const { t } = useTranslation();
  const formatCount = (name: keyof HiringSummary): string =>
    summary ? formatInteger(summary[name], t) : '–';

  return (
    <StatisticRow>
      <StatisticTile
        value={formatCount('applied_count')}
        label={t('employerJobs.tiles.applied')}
        isHighlighted={Boolean(summary?.applied_count)}
        onPress={() => onApplicationsPress('applied')}
      />
      <StatisticTile
        value={formatCount('interview_count')}
        label={t('employerJobs.tiles.interview')}
        onPress={() => onApplicationsPress('interview')}
      />
      <StatisticTile
        value={formatCount('open_job_count')}
        label={t('employerJobs.tiles.open')}
        onPress={onOpenJobsPress}
      />
    </StatisticRow>
  );
}
