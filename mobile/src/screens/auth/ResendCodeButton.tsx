import { useTranslation } from 'react-i18next';

import { Button, Text } from '../../components/ui';
import { useRequestSignInCode } from '../../data/auth';
import { useCountdown } from '../../hooks/useCountdown';
import { formatCountdown } from '../../lib/dateFormat';
import { useSignInStore } from '../../stores/signInStore';
import { showErrorToast, showToast } from '../../stores/toastStore';

interface ResendCodeButtonProps {
  phone: string;
  isLocked: boolean;
  onSent: () => void;
}

export function ResendCodeButton({
  phone,
  isLocked,
  onSent,
}: ResendCodeButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const requestCode = useRequestSignInCode();
  const waitSeconds = useCountdown(useSignInStore((state) => state.resendAtMs));

  function resendCode(): void {
    requestCode.mutate(phone, {
      onSuccess: () => {
        showToast(t('auth.code.resent'));
        onSent();
      },
      onError: showErrorToast,
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('auth.code.resend')}
        isDisabled={waitSeconds > 0 || isLocked}
        isSubmitting={requestCode.isPending}
        onPress={resendCode}
      />
      {waitSeconds > 0 && !isLocked && (
        <Text variant="caption" color="textMuted" isCentered>
          {t('auth.code.resendIn', { duration: formatCountdown(waitSeconds, t) })}
        </Text>
      )}
    </>
  );
}
