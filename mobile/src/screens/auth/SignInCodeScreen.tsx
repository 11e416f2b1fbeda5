import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { getErrorCode } from '../../api/ApiError';
import { CodeInput } from '../../components/auth/CodeInput';
import { RetryCountdownBanner } from '../../components/auth/RetryCountdownBanner';
import {
  Banner,
  Button,
  FieldError,
  Screen,
  StackHeader,
  Text,
  TextLink,
} from '../../components/ui';
import { useRequestSignInCode, useVerifySignInCode } from '../../data/auth';
import { useCountdown } from '../../hooks/useCountdown';
import { formatCountdown } from '../../lib/dateFormat';
import { getErrorMessage } from '../../lib/errorMessage';
import { formatPhoneNumber } from '../../lib/phone';
import { SIGN_IN_CODE_LENGTH } from '../../lib/signInForm';
import type { RootScreenProps } from '../../navigation/routes';
import { useSignInStore } from '../../stores/signInStore';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { SPACING } from '../../theme';

function isCodeRejection(error: unknown): boolean {
  return ['code_incorrect', 'code_expired'].includes(getErrorCode(error));
}

export function SignInCodeScreen({
  route,
  navigation,
}: RootScreenProps<'SignInCode'>): React.JSX.Element {
  const { phone } = route.params;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verifyCode = useVerifySignInCode(phone);
  const requestCode = useRequestSignInCode();
  const resendSeconds = useCountdown(useSignInStore((state) => state.resendAtMs));
  const lockSeconds = useCountdown(useSignInStore((state) => state.lockedUntilMs));

  const isLocked = lockSeconds > 0;
  const isRejected = isCodeRejection(verifyCode.error);
  const canRetry =
    verifyCode.isError && !isRejected && getErrorCode(verifyCode.error) !== 'sign_in_locked';

  function submitCode(completeCode: string): void {
    verifyCode.mutate(completeCode, {
      onError: (error) => {
        if (isCodeRejection(error)) {
          setCode('');
        }
      },
    });
  }

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function resendCode(): void {
    requestCode.mutate(phone, {
      onSuccess: () => {
        setCode('');
        verifyCode.reset();
        showToast(t('auth.code.resent'));
      },
      onError: showErrorToast,
    });
  }

  return (
    <Screen>
      <StackHeader />
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.titles}>
          <Text role="heading" variant="display" style={styles.title}>
            {t('auth.code.title')}
          </Text>
          <Text color="textMuted">
            {t('auth.code.sentTo', { phone: formatPhoneNumber(phone) })}
          </Text>
          <TextLink label={t('auth.code.changeNumber')} onPress={navigation.goBack} />
        </View>
        <CodeInput
          value={code}
          onChange={changeCode}
          isInvalid={isRejected}
          isDisabled={isLocked}
        />
        {isRejected && <FieldError message={getErrorMessage(verifyCode.error, t)} />}
        {canRetry && (
          <Banner
            tone="danger"
            icon="alert-circle"
            message={getErrorMessage(verifyCode.error, t)}
            action={{ label: t('common.retry'), onPress: () => submitCode(code) }}
          />
        )}
        {isLocked && (
          <RetryCountdownBanner
            icon="lock-closed"
            cause={t('auth.code.locked')}
            remainingSeconds={lockSeconds}
          />
        )}
        <Button
          variant="secondary"
          label={
            resendSeconds > 0 && !isLocked
              ? t('auth.code.resendIn', { duration: formatCountdown(resendSeconds, t) })
              : t('auth.code.resend')
          }
          isDisabled={(resendSeconds > 0 || isLocked) && !verifyCode.isPending}
          isSubmitting={requestCode.isPending || verifyCode.isPending}
          accessibilityLabel={verifyCode.isPending ? t('auth.code.checking') : undefined}
          onPress={resendCode}
        />
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.screen },
  titles: { alignItems: 'flex-start', marginBottom: SPACING.xs },
  title: { marginBottom: SPACING.sm },
});
