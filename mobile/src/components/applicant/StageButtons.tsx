import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Application } from '../../api/schema';
import { describeApplicants } from '../../lib/applicantFormat';
import { listTargetStages, type TargetStage } from '../../lib/stageChanges';
import { SPACING } from '../../theme';
import { Button } from '../ui';

export interface StageControlProps {
  applications: Application[];
  /** The stage of the request in flight for these applications. */
  pendingStage: TargetStage | undefined;
  onStageSelect: (stage: TargetStage) => void;
}

interface StageButtonsProps extends StageControlProps {
  size: 'regular' | 'small';
  /** IconButtons between the two buttons. */
  children?: ReactNode;
}

/** Reject and the next stage, each where `applications` allow it. */
export function StageButtons({
  applications,
  pendingStage,
  onStageSelect,
  size,
  children,
}: StageButtonsProps): React.JSX.Element {
  const { t } = useTranslation();
  const stages = listTargetStages(applications);
  const nextStage = stages.find((stage) => stage !== 'rejected');

  function renderButton(stage: TargetStage): React.JSX.Element {
    const label = t(`applicants.moveTo.${stage}`);
    return (
      <Button
        label={label}
        accessibilityLabel={`${label}: ${describeApplicants(applications, t)}`}
        size={size}
        variant={stage === 'rejected' ? 'secondary' : 'primary'}
        isSubmitting={pendingStage === stage}
        isDisabled={pendingStage !== undefined && pendingStage !== stage}
        onPress={() => onStageSelect(stage)}
        style={stage === stages[0] && styles.mainButton}
      />
    );
  }

  return (
    <View style={styles.row}>
      {stages.includes('rejected') && renderButton('rejected')}
      {children}
      {nextStage && renderButton(nextStage)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1, paddingHorizontal: SPACING.xs },
});
