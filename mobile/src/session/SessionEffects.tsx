import { useEffect } from 'react';

import type { Role } from '../api/schema';
import { useDependencies } from '../context/DependenciesContext';
import { useSession, useSessionStore } from '../context/SessionContext';
import { useAccountRefresh } from '../data/account';
import { useAccountLocaleSync } from '../data/accountLocale';
import { useApplicationStatusSync } from '../data/applications';
import { useInbox } from '../data/conversations';
import { useLocationSync } from '../data/locationSync';
import { useProfile } from '../data/profile';
import { useSavedJobs } from '../data/savedJobs';

/** Runs the hooks that are active for a whole session, whichever screen is shown. */
export function SessionEffects(): React.JSX.Element | null {
  const { crashReporter } = useDependencies();
  const userId = useSessionStore((state) => state.session?.user.id ?? null);

  useEffect(() => {
    crashReporter.setUserId(userId);
  }, [crashReporter, userId]);

  return userId === null ? null : <SignedInEffects />;
}

function SignedInEffects(): React.JSX.Element {
  const { activeRole } = useSession();
  useAccountRefresh();
  useAccountLocaleSync();
  useLocationSync();

  return (
    <>
      {activeRole && <InboxEffects role={activeRole} />}
      {activeRole === 'seeker' && <SeekerEffects />}
    </>
  );
}

/** Keeps the inbox and its chats readable offline, even if the tab was never opened. */
function InboxEffects({ role }: { role: Role }): null {
  useInbox(role);
  return null;
}

/** Does the same for the CV, the saved jobs and the applications. */
function SeekerEffects(): null {
  useProfile();
  useSavedJobs();
  useApplicationStatusSync();
  return null;
}
