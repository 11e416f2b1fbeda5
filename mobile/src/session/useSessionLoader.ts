import { useEffect, useState } from 'react';

import type { Dependencies } from '../dependencies';
import { loadSessionStore, type SessionStore } from '../stores/sessionStore';

type SessionLoadState =
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'loaded'; store: SessionStore };

/** Loads the session store on mount, and stops its services on unmount. */
export function useSessionLoader(dependencies: Dependencies): SessionLoadState {
  const [state, setState] = useState<SessionLoadState>({ status: 'loading' });

  useEffect(() => {
    let loadedStore: SessionStore | undefined;

    async function loadStore(): Promise<void> {
      try {
        loadedStore = await loadSessionStore(dependencies);
        setState({ status: 'loaded', store: loadedStore });
      } catch (error) {
        console.error('Failed to open the local database or the secure storage', error);
        setState({ status: 'failed', retry: retryLoad });
      }
    }

    function retryLoad(): void {
      setState({ status: 'loading' });
      void loadStore();
    }

    const firstLoad = loadStore();
    return () => void firstLoad.then(() => loadedStore?.getState().services?.dispose());
  }, [dependencies]);

  return state;
}
