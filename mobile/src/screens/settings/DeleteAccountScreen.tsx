import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/ApiError';
import { DeletionSummary } from '../../components/settings/DeletionSummary';
import {
  Banner,
  Button,
  ConfirmationSheet,
  ListGroup,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Section,
  StackHeader,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useDeleteAccount } from '../../data/personalData';
import type { AccountDeletionOptions } from '../../stores/sessionStore';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { DataExportRow } from './rows/DataExportRow';

export function DeleteAccountScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const { roles } = useSession().user;
  const deletionMutation = useDeleteAccount();
  const [openSheet, setOpenSheet] = useState<'confirmation' | 'openJobs'>();

  // Success unmounts this screen, and `mutate` would then skip its callbacks.
  async function deleteAccount(options: AccountDeletionOptions): Promise<void> {
    try {
      await deletionMutation.mutateAsync(options);
      showToast(t('privacy.deletion.done'));
    } catch (error) {
      if (getErrorCode(error) === 'open_jobs_exist') {
        setOpenSheet('openJobs');
      } else {
        showErrorToast(error);
      }
    }
  }

  const sheetProps = {
    isDestructive: true,
    isSubmitting: deletionMutation.isPending,
    onClose: () => setOpenSheet(undefined),
  };

  return (
    <Screen>
      <StackHeader title={t('privacy.deletion.title')} />
      <ScreenScrollView>
        <Banner
          tone="warning"
          icon="warning"
          title={t('privacy.deletion.warningTitle')}
          message={t('privacy.deletion.warning')}
        />
        <DeletionSummary roles={roles} />
        <Section title={t('privacy.deletion.keepCopy')}>
          <ListGroup>
            <DataExportRow />
          </ListGroup>
        </Section>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('privacy.deletion.action')}
          variant="danger"
          onPress={() => setOpenSheet('confirmation')}
        />
      </ScreenFooter>
      <ConfirmationSheet
        {...sheetProps}
        isOpen={openSheet === 'confirmation'}
        title={t('privacy.deletion.confirmation.title')}
        message={t('privacy.deletion.confirmation.message')}
        confirmLabel={t('privacy.deletion.confirmation.confirm')}
        onConfirm={() => void deleteAccount({ shouldCloseOpenJobs: false })}
      />
      <ConfirmationSheet
        {...sheetProps}
        isOpen={openSheet === 'openJobs'}
        title={t('privacy.deletion.openJobs.title')}
        message={t('privacy.deletion.openJobs.message')}
        confirmLabel={t('privacy.deletion.openJobs.confirm')}
        onConfirm={() => void deleteAccount({ shouldCloseOpenJobs: true })}
      />
    </Screen>
  );
}
