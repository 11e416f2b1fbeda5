import { useSessionStore } from '../context/SessionContext';
import { useAccountRefresh } from '../data/account';
import { useAccountLocaleSync } from '../data/accountLocale';
import { useLocationSync } from '../data/locationSync';

/** Runs the hooks that are active for a whole session, whichever screen is shown. */
export function SessionEffects(): React.JSX.Element | null {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return isSignedIn ? <SignedInEffects /> : null;
}

function SignedInEffects(): null {
  useAccountRefresh();
  useAccountLocaleSync();
  useLocationSync();
  return null;
}
