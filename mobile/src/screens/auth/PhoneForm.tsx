import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/ApiError';
import { RetryCountdownBanner } from '../../components/auth/RetryCountdownBanner';
import { Button, ErrorBanner, TextField } from '../../components/ui';
import { useRequestSignInCode } from '../../data/auth';
import { useCountdown } from '../../hooks/useCountdown';
import { getErrorMessage } from '../../lib/errorMessage';
import { COUNTRY_CALLING_CODE } from '../../lib/phone';
import { createPhoneFormSchema, formatPhoneInput } from '../../lib/signInForm';
import { getPendingPhone, useSignInStore } from '../../stores/signInStore';

export function PhoneForm(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestCode = useRequestSignInCode();
  const waitSeconds = useCountdown(useSignInStore((state) => state.resendAtMs));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPhoneFormSchema(t)),
    defaultValues: { phone: '' },
  });
  const { field, fieldState } = useController({ control, name: 'phone' });

  const isRateLimited = getErrorCode(requestCode.error) === 'rate_limited';
  const hasFailed = requestCode.isError && !isRateLimited;

  const submitForm = handleSubmit(({ phone }) => {
    requestCode.mutate(phone, {
      // A refused request continues too, when an earlier code is valid or the number is locked.
      onSettled: () => {
        if (getPendingPhone() === phone) {
          requestCode.reset();
          navigation.navigate('SignInCode', { phone });
        }
      },
    });
  });

  return (
    <>
      <TextField
        value={field.value}
        onChangeText={(text) => field.onChange(formatPhoneInput(text))}
        error={fieldState.error?.message}
        label={t('auth.phone.label')}
        prefix={COUNTRY_CALLING_CODE}
        placeholder="69 123 4567"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        onSubmitEditing={requestCode.isPending ? undefined : () => submitForm()}
      />
      {isRateLimited && waitSeconds > 0 && (
        <RetryCountdownBanner
          icon="time"
          cause={t('auth.rateLimited')}
          remainingSeconds={waitSeconds}
        />
      )}
      {hasFailed && (
        <ErrorBanner
          title={t('auth.phone.sendFailed')}
          message={getErrorMessage(requestCode.error, t)}
        />
      )}
      <Button
        label={hasFailed ? t('common.retry') : t('auth.phone.sendCode')}
        isSubmitting={requestCode.isPending}
        onPress={submitForm}
      />
    </>
  );
}
