import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../api/schema';
import { ActionSheet, IconButton } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useShareJob } from '../../hooks/usePublicPages';
import { useSheet } from '../../hooks/useSheet';
import type { ReportTarget } from '../../lib/safetyTargets';
import { BlockSheet } from '../safety/BlockSheet';

/** The buttons in Job detail's header. */
export function JobDetailActions({ job }: { job: Job }): React.JSX.Element {
  const { t } = useTranslation();
  const shareJob = useShareJob();
  const isOwnJob = job.employer_id === useSession().user.id;

  return (
    <>
      {job.state === 'open' && (
        <IconButton
          variant="floating"
          icon="share-outline"
          label={t('job.share')}
          onPress={() => shareJob(job.id)}
        />
      )}
      {!isOwnJob && <JobMenu job={job} />}
    </>
  );
}

function JobMenu({ job }: { job: Job }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menuSheet = useSheet();
  const blockSheet = useSheet();
  const reportTarget: ReportTarget = {
    kind: 'job',
    id: job.id,
    text: job.title,
    author: { userId: job.employer_id, name: job.company.name, isCompany: true },
    canBlockAuthor: true,
  };

  return (
    <>
      <IconButton
        variant="floating"
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={menuSheet.open}
      />
      <ActionSheet
        {...menuSheet.sheetProps}
        title={job.title}
        actions={[
          {
            icon: 'flag',
            label: t('safety.report.title.job'),
            onPress: () => navigation.navigate('Report', reportTarget),
          },
          {
            icon: 'ban',
            label: t('safety.block.company'),
            isDestructive: true,
            onPress: blockSheet.open,
          },
        ]}
      />
      <BlockSheet
        {...blockSheet.sheetProps}
        target={reportTarget.author}
        onBlocked={navigation.goBack}
      />
    </>
  );
}
