import { useEffect } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import { useSessionStore } from '../context/SessionContext';
import { useAccountRefresh } from '../data/account';
import { useAccountLocaleSync } from '../data/accountLocale';
import { useLocationSync } from '../data/locationSync';

/** Runs the hooks that are active for a whole session, whichever screen is shown. */
export function SessionEffects(): React.JSX.Element | null {
  const { crashReporter } = useDependencies();
  const userId = useSessionStore((state) => state.session?.user.id ?? null);

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);

  return userId === null ? null : <SignedInEffects />;
}

function SignedInEffects(): null {
  useAccountRefresh();
  useAccountLocaleSync();
  useLocationSync();
  return null;
}
