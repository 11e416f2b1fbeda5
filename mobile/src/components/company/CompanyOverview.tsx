import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Company } from '../../api/schema';
import { useLocale } from '../../hooks/useLocale';
import { getCityName } from '../../lib/cities';
import { formatDuration, formatMonth } from '../../lib/dateFormat';
import { formatInteger } from '../../lib/numberFormat';
import { joinDetails } from '../../lib/text';
import { getTradeName } from '../../lib/trades';
import { SPACING } from '../../theme';
import { StatisticRow, StatisticTile, Text } from '../ui';

interface CompanyOverviewProps {
  company: Company;
  /** A button under the name. */
  action?: ReactNode;
}

/** Everything between the cover and the first open job. */
export function CompanyOverview({ company, action }: CompanyOverviewProps): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();

  return (
    <View style={styles.overview}>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {company.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails([
            getTradeName(company.trade_id, locale),
            getCityName(company.city_id, locale),
          ])}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('company.joined', { month: formatMonth(company.created_at, t) })}
        </Text>
      </View>
      {action}
      <CompanyStatistics company={company} />
      {company.about !== '' && <Text selectable>{company.about}</Text>}
      <Text role="heading" variant="heading" style={styles.jobsHeading}>
        {t('company.openJobs')}
      </Text>
    </View>
  );
}

function CompanyStatistics({ company }: { company: Company }): React.JSX.Element | null {
  const { t } = useTranslation();
  const { reply_statistics: replies, hired_count: hiredCount } = company;

  if (!replies && hiredCount === 0) {
    return null;
  }
  return (
    <StatisticRow>
      {replies && (
        <StatisticTile
          value={`${Math.round(replies.reply_rate * 100)}%`}
          label={t('company.replyRate')}
        />
      )}
      {replies?.median_reply_seconds !== undefined && (
        <StatisticTile
          value={formatDuration(replies.median_reply_seconds, t)}
          label={t('company.replyTime')}
        />
      )}
      {hiredCount > 0 && (
        <StatisticTile value={formatInteger(hiredCount, t)} label={t('company.hiredHere')} />
      )}
    </StatisticRow>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, marginBottom: SPACING.md },
  titles: { gap: SPACING.xs },
  jobsHeading: { marginTop: SPACING.xs },
});
