import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, ListRow } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useSignOut } from '../../../data/auth';
import { useUnsentItemCount } from '../../../data/outbox';
import { useSheet } from '../../../hooks/useSheet';
import { formatPhoneNumber } from '../../../lib/phone';
import { showErrorToast } from '../../../stores/toastStore';

export function SignOutRow(): React.JSX.Element {
  const { t } = useTranslation();
  const { user } = useSession();
  const unsentItemCount = useUnsentItemCount();
  const signOut = useSignOut();
  const sheet = useSheet();

  return (
    <>
      <ListRow
        icon="log-out"
        tone="neutral"
        title={t('settings.signOut.title')}
        subtitle={formatPhoneNumber(user.phone)}
        trailing={null}
        onPress={sheet.open}
      />
      <ConfirmationSheet
        {...sheet.sheetProps}
        title={t('settings.signOut.question')}
        message={
          unsentItemCount > 0
            ? t('settings.signOut.unsentWarning', { count: unsentItemCount })
            : t('settings.signOut.message')
        }
        confirmLabel={t('settings.signOut.title')}
        isDestructive={unsentItemCount > 0}
        isSubmitting={signOut.isPending}
        onConfirm={() => signOut.mutate(undefined, { onError: showErrorToast })}
      />
    </>
  );
}
