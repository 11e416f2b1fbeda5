import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ResultScreen } from '../../components/ui';
import { useSendReport } from '../../data/reports';
import { useSheet } from '../../hooks/useSheet';
import type { ReportTarget } from '../../lib/safetyTargets';
import type { RootScreenProps } from '../../navigation/routes';
import { BlockSheet } from './BlockSheet';
import { ReportForm } from './ReportForm';

export function ReportScreen({ route }: RootScreenProps<'Report'>): React.JSX.Element {
  const target = route.params;
  const reportMutation = useSendReport(target.kind, target.id);

  if (reportMutation.isSuccess) {
    return <ReportResult target={target} />;
  }
  return (
    <ReportForm
      target={target}
      isSubmitting={reportMutation.isPending}
      error={reportMutation.error}
      onSubmit={reportMutation.mutate}
    />
  );
}

function ReportResult({ target }: { target: ReportTarget }): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blockSheet = useSheet();
  const blockAction = {
    label: t(target.author.isCompany ? 'safety.block.company' : 'safety.block.seeker'),
    onPress: blockSheet.open,
  };

  /** Also leaves a reported job, since the user can no longer apply to it. */
  function leaveAfterBlock(): void {
    navigation.dispatch(StackActions.pop(target.kind === 'job' ? 2 : 1));
  }

  return (
    <>
      <ResultScreen
        icon="shield-checkmark"
        title={t('safety.report.thanksTitle')}
        message={t('safety.report.thanksMessage')}
        primaryAction={{ label: t('common.done'), onPress: navigation.goBack }}
        secondaryAction={target.canBlockAuthor ? blockAction : undefined}
      />
      <BlockSheet {...blockSheet.sheetProps} target={target.author} onBlocked={leaveAfterBlock} />
    </>
  );
}
