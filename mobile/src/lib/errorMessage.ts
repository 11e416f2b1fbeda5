import type { TFunction } from 'i18next';

import { getErrorCode } from '../api/ApiError';

/** Returns the cause of any thrown value in the user's words. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  return t(`errors.${getErrorCode(error)}`);
}
