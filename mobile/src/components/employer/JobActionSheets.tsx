import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getOwnJobTitle } from '../../lib/employerJobFormat';
import { JOB_ACTIONS_BY_STATE, type JobAction, type JobActionTarget } from '../../lib/jobActions';
import { MAX_OPENINGS } from '../../lib/jobFormSchema';
import type { IconName } from '../../theme';
import { OpeningsStepper } from '../jobForm/OpeningsStepper';
import { ActionSheet, Button, ConfirmationSheet, Sheet, Text } from '../ui';

const ICON_BY_ACTION: Record<JobAction, IconName> = {
  view: 'eye',
  share: 'share',
  edit: 'create',
  duplicate: 'copy',
  close: 'lock-closed',
  reopen: 'refresh',
  delete: 'trash',
};

export type JobSheetName = 'menu' | 'close' | 'delete' | 'addOpenings';

export interface JobActionSheetsProps {
  job: JobActionTarget;
  openSheet: JobSheetName | undefined;
  isSubmitting: boolean;
  onDismiss: () => void;
  onAction: (action: JobAction) => void;
  onConfirmClose: () => void;
  onConfirmDelete: () => void;
  onConfirmReopen: (openings: number) => void;
}

/** The menu of one job, and the sheets that confirm its actions. */
export function JobActionSheets(props: JobActionSheetsProps): React.JSX.Element {
  const { job, openSheet, isSubmitting, onDismiss } = props;
  const { t } = useTranslation();
  const title = getOwnJobTitle(job, t);

  return (
    <>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={onDismiss}
        title={title}
        actions={JOB_ACTIONS_BY_STATE[job.state].map((action) => ({
          label: t(`employerJobs.actions.${action}`),
          icon: ICON_BY_ACTION[action],
          isDestructive: action === 'delete',
          onPress: () => props.onAction(action),
        }))}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'close'}
        onClose={onDismiss}
        title={t('employerJobs.close.title')}
        message={t('employerJobs.close.message', { title })}
        confirmLabel={t('employerJobs.actions.close')}
        isSubmitting={isSubmitting}
        onConfirm={props.onConfirmClose}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'delete'}
        onClose={onDismiss}
        title={t('employerJobs.delete.title')}
        message={t('employerJobs.delete.message', { title })}
        confirmLabel={t('employerJobs.actions.delete')}
        isDestructive
        isSubmitting={isSubmitting}
        onConfirm={props.onConfirmDelete}
      />
      <Sheet
        isOpen={openSheet === 'addOpenings'}
        onClose={onDismiss}
        title={t('employerJobs.reopen.title')}
      >
        <AddOpeningsForm {...props} />
      </Sheet>
    </>
  );
}

function AddOpeningsForm({
  job,
  isSubmitting,
  onConfirmReopen,
}: JobActionSheetsProps): React.JSX.Element {
  const { t } = useTranslation();
  const [addedCount, setAddedCount] = useState(1);

  return (
    <>
      <Text color="textMuted">{t('employerJobs.reopen.message')}</Text>
      <OpeningsStepper
        label={t('employerJobs.reopen.additionalOpenings')}
        value={addedCount}
        maximum={MAX_OPENINGS - job.hired_count}
        onChange={setAddedCount}
      />
      <Button
        label={t('employerJobs.reopen.confirm')}
        isSubmitting={isSubmitting}
        onPress={() => onConfirmReopen(job.hired_count + addedCount)}
      />
    </>
  );
}
