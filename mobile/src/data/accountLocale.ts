import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '../context/SessionContext';
import { useLocale } from '../hooks/useLocale';
import { useUpdateAccount } from './account';

/** Keeps the account's locale equal to the app's. A change made offline is sent on reconnection. */
export function useAccountLocaleSync(): void {
  const locale = useLocale();
  const accountLocale = useSession().user.locale;
  const { mutate: updateAccount } = useUpdateAccount();

  useEffect(() => {
    if (accountLocale === locale) {
      return;
    }
    updateAccount({ locale });
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) {
        updateAccount({ locale });
      }
    });
  }, [accountLocale, locale, updateAccount]);
}
