import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { createApiClient, type ApiClient } from '../api/client';
import { createQueryClient } from '../data/queryClient';
import type { StoredSession } from '../session/storedSession';
import type { UserServices } from '../session/userServices';
import type { SessionState, SessionStore } from '../stores/sessionStore';
import { useDependencies } from './DependenciesContext';

const SessionContext = createContext<SessionStore | null>(null);

interface SessionProviderProps {
  store: SessionStore;
  children: ReactNode;
}

/** Remounts `children` for each session, so no component state passes between users. */
export function SessionProvider({ store, children }: SessionProviderProps): React.JSX.Element {
  const [signedOutQueryClient] = useState(createQueryClient);
  const token = useStore(store, (state) => state.session?.token);
  const queryClient = useStore(store, (state) => state.services?.queryClient);

  return (
    <SessionContext value={store}>
      <QueryClientProvider key={token} client={queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

export function useSessionStore<Value>(selector: (state: SessionState) => Value): Value {
  const store = useContext(SessionContext);
  if (!store) {
    throw new Error('useSessionStore requires a SessionProvider');
  }
  return useStore(store, selector);
}

export function useSession(): StoredSession {
  const session = useSessionStore((state) => state.session);
  if (!session) {
    throw new Error('useSession requires a signed-in user');
  }
  return session;
}

export function useUserServices(): UserServices {
  const services = useSessionStore((state) => state.services);
  if (!services) {
    throw new Error('useUserServices requires a signed-in user');
  }
  return services;
}

/** The signed-in user's client, or one without a token before sign-in. */
export function useApiClient(): ApiClient {
  const { apiUrl } = useDependencies();
  const userApi = useSessionStore((state) => state.services?.api);
  return useMemo(() => userApi ?? createApiClient({ apiUrl }), [userApi, apiUrl]);
}
