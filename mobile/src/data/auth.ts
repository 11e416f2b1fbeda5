import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { ApiError } from '../api/ApiError';
import { readData } from '../api/client';
import { useApiClient, useSessionStore } from '../context/SessionContext';
import { useLocale } from '../hooks/useLocale';
import { clearSignIn, setSignInDeadlines } from '../stores/signInStore';

const CODE_LIFETIME_SECONDS = 10 * 60;

function getDeadlineMs(secondsFromNow: number): number {
  return Date.now() + secondsFromNow * 1000;
}

function storeRetryDeadline(phone: string, error: Error): void {
  if (!(error instanceof ApiError) || error.retryAfterSeconds === undefined) {
    return;
  }
  const deadlineMs = getDeadlineMs(error.retryAfterSeconds);
  if (error.code === 'sign_in_locked') {
    setSignInDeadlines(phone, { lockedUntilMs: deadlineMs, codeExpiresAtMs: 0 });
  } else if (error.code === 'rate_limited') {
    setSignInDeadlines(phone, { resendAtMs: deadlineMs });
  }
}

/** Sends a code to an E.164 number, and puts the resulting deadlines in the sign-in store. */
export function useRequestSignInCode(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  const locale = useLocale();

  return useMutation({
    mutationFn: async (phone) => {
      const receipt = await readData(api.POST('/auth/code', { body: { phone, locale } }));
      setSignInDeadlines(phone, {
        codeExpiresAtMs: getDeadlineMs(CODE_LIFETIME_SECONDS),
        resendAtMs: getDeadlineMs(receipt.resend_after_seconds),
        lockedUntilMs: 0,
      });
    },
    onError: (error, phone) => storeRetryDeadline(phone, error),
  });
}

/** Exchanges the code that was sent to `phone` for a session, and starts that session. */
export function useVerifySignInCode(phone: string): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  const locale = useLocale();
  const signIn = useSessionStore((state) => state.signIn);

  return useMutation({
    mutationFn: async (code) => {
      await signIn(await readData(api.POST('/auth/verify', { body: { phone, code, locale } })));
      clearSignIn();
    },
    onError: (error) => storeRetryDeadline(phone, error),
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const signOut = useSessionStore((state) => state.signOut);
  return useMutation({ mutationFn: signOut });
}
