import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Company } from '../../api/schema';
import { convertValuesToInput, type JobFormValues } from '../../lib/jobFormValues';
import { getCoverKey } from '../../lib/media';
import { RADIUS } from '../../theme';
import { JobCover } from '../job/JobCover';
import { JobDetailBody, type PartialJob } from '../job/JobDetailBody';
import { Sheet, type SheetVisibilityProps } from '../ui';

interface JobPreviewSheetProps extends SheetVisibilityProps {
  company: Company;
}

/** The form's current values, drawn by the components of the job detail screen. */
export function JobPreviewSheet({
  company,
  ...sheetProps
}: JobPreviewSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const values = useFormContext<JobFormValues>().getValues();
  const input = convertValuesToInput(values);
  const job: PartialJob = {
    ...input,
    id: values.jobId,
    title: input.title || t('employerJobs.untitled'),
    state: 'open',
    company: { ...company, replies_within_day: false },
    is_saved: false,
  };

  return (
    <Sheet
      {...sheetProps}
      title={t('jobForm.previewTitle')}
      action={{ label: t('common.done'), onPress: sheetProps.onClose }}
    >
      <JobCover
        job={{ ...job, state: 'draft', cover_key: getCoverKey(values.mediaKeys) }}
        style={styles.cover}
      />
      <JobDetailBody job={job} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2, borderRadius: RADIUS.card },
});
