import { useSessionStore } from '../context/SessionContext';
import { useAccountRefresh } from '../data/account';
import { useAccountLocaleSync } from '../data/accountLocale';

/** Runs the hooks that are active for a whole session, whichever screen is shown. */
export function SessionEffects(): React.JSX.Element | null {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return isSignedIn ? <SignedInEffects /> : null;
}

function SignedInEffects(): null {
  useAccountRefresh();
  useAccountLocaleSync();
  return null;
}
