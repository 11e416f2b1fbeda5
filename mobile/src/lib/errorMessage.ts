import type { TFunction } from 'i18next';

import { getErrorCode, type ApiErrorCode } from '../api/ApiError';

/** Returns the cause of any thrown value in the user's words. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  return t(`errors.${getErrorCode(error)}`);
}

/** The only rate limit on uploads is the daily one. */
export function getUploadErrorMessage(code: ApiErrorCode, t: TFunction): string {
  return code === 'rate_limited' ? t('media.dailyLimitReached') : t(`errors.${code}`);
}
