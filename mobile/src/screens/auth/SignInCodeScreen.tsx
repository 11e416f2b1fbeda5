import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { getErrorCode } from '../../api/ApiError';
import { CodeInput } from '../../components/auth/CodeInput';
import { RetryCountdownBanner } from '../../components/auth/RetryCountdownBanner';
import { SuspensionBanner } from '../../components/auth/SuspensionBanner';
import {
  ErrorBanner,
  FieldError,
  Screen,
  Spinner,
  StackHeader,
  Text,
  TextLink,
} from '../../components/ui';
import { useVerifySignInCode } from '../../data/auth';
import { useCountdown } from '../../hooks/useCountdown';
import { getErrorMessage } from '../../lib/errorMessage';
import { formatPhoneNumber } from '../../lib/phone';
import { SIGN_IN_CODE_LENGTH } from '../../lib/signInForm';
import type { RootScreenProps } from '../../navigation/routes';
import { useSignInStore } from '../../stores/signInStore';
import { SPACING } from '../../theme';
import { ResendCodeButton } from './ResendCodeButton';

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
  const lockSeconds = useCountdown(useSignInStore((state) => state.lockedUntilMs));

  const isLocked = lockSeconds > 0;
  const isRejected = isCodeRejection(verifyCode.error);
  const errorCode = getErrorCode(verifyCode.error);
  const isSuspended = errorCode === 'account_suspended';
  const canRetry =
    verifyCode.isError && !isRejected && !isSuspended && errorCode !== 'sign_in_locked';

  function submitCode(completeCode: string): void {
    verifyCode.mutate(completeCode, {
      onError: (error) => {
        if (isCodeRejection(error)) {
          setCode('');
        }
      },
    });
  }

  function resetCode(nextCode: string): void {
    setCode(nextCode);
    verifyCode.reset();
  }

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending || nextCode === code) {
      return;
    }
    resetCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    }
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
          isDisabled={isLocked || isSuspended}
        />
        {isRejected && <FieldError message={getErrorMessage(verifyCode.error, t)} />}
        {canRetry && (
          <ErrorBanner
            title={t('auth.code.checkFailed')}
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
        {verifyCode.isPending && (
          <View style={styles.progress}>
            <Spinner color="accent" label={t('auth.code.checking')} />
            <Text aria-hidden variant="caption" color="textMuted">
              {t('auth.code.checking')}
            </Text>
          </View>
        )}
        {isSuspended ? (
          <SuspensionBanner />
        ) : (
          <ResendCodeButton phone={phone} isLocked={isLocked} onSent={() => resetCode('')} />
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.screen },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { alignItems: 'flex-start', marginBottom: SPACING.xs },
  title: { marginBottom: SPACING.sm },
});
