import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { JobCard } from '../../api/schema';
import { formatDate } from '../../lib/dateFormat';
import { SPACING } from '../../theme';
import { Divider, IconText } from '../ui';

/** The deadline and the safety advice at the end of an open job. */
export function JobFootnotes({ job }: { job: JobCard }): React.JSX.Element | null {
  const { t } = useTranslation();

  if (job.state !== 'open' || job.expires_at === undefined) {
    return null;
  }
  return (
    <View style={styles.footnotes}>
      <Divider />
      <IconText
        icon="calendar-outline"
        text={t('job.openUntil', { date: formatDate(job.expires_at, t) })}
      />
      <IconText icon="shield-checkmark-outline" text={t('job.safetyNote')} />
    </View>
  );
}

const styles = StyleSheet.create({
  footnotes: { gap: SPACING.md, marginTop: SPACING.sm },
});
