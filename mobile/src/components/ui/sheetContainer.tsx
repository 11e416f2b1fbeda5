import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

interface SheetContainer {
  Component: ComponentType<PropsWithChildren>;
  setIsMounted: (isMounted: boolean) => void;
}

/**
 * The library leaves a sheet in its portal if the sheet's owner renders just as the dismissal ends,
 * and that sheet then never opens again. This container, inside the portal, unmounts it regardless.
 */
export function createSheetContainer(): SheetContainer {
  const store = createStore(() => ({ isMounted: false }));

  function Component({ children }: PropsWithChildren): ReactNode {
    return useStore(store).isMounted ? children : null;
  }

  return { Component, setIsMounted: (isMounted) => store.setState({ isMounted }) };
}
