import { useTranslation } from 'react-i18next';

import { useSheet } from '../../hooks/useSheet';
import { listTargetStages, type TargetStage } from '../../lib/stageChanges';
import type { IconName } from '../../theme';
import { ActionSheet, IconButton, ScreenFooter } from '../ui';
import { StageButtons, type StageControlProps } from './StageButtons';

const BUTTON_COUNT = 2;

const ICON_BY_STAGE: Record<TargetStage, IconName> = {
  shortlisted: 'star',
  interview: 'calendar',
  hired: 'checkmark-circle',
  rejected: 'close-circle',
};

/** The stage buttons at the bottom of a screen, with a menu for skipping to a later stage. */
export function StageFooter(props: StageControlProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const stageSheet = useSheet();
  const stages = listTargetStages(props.applications);

  if (stages.length === 0) {
    return null;
  }
  return (
    <ScreenFooter>
      <StageButtons {...props} size="regular">
        {stages.length > BUTTON_COUNT && (
          <IconButton
            icon="ellipsis-horizontal"
            variant="secondary"
            size="regular"
            label={t('applicants.changeStage')}
            isDisabled={props.pendingStage !== undefined}
            onPress={stageSheet.open}
          />
        )}
      </StageButtons>
      <ActionSheet
        {...stageSheet.sheetProps}
        title={t('applicants.changeStage')}
        actions={stages.map((stage) => ({
          label: t(`applicants.moveTo.${stage}`),
          icon: ICON_BY_STAGE[stage],
          isDestructive: stage === 'rejected',
          onPress: () => props.onStageSelect(stage),
        }))}
      />
    </ScreenFooter>
  );
}
