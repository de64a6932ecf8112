import { useNavigationState, useRoute } from '@react-navigation/native';
import type { Store } from '@reduxjs/toolkit';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';

/** Shares the state and `dispatch` of `store`, but calls its listeners only on request. */
const createTabStore = (store: Store) => {
  const listeners = new Set<() => void>();
  return {
    ...store,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners: () => listeners.forEach(listener => listener()),
  };
};

/**
 * Passes store updates to a tab only while it is selected, so a hidden tab runs
 * no selector and does not render. `freezeOnBlur` would still run the selectors,
 * and can leave the wrong tab on screen after a quick switch.
 */
export const TabStoreProvider = ({ children }: { children: ReactNode }) => {
  const store = useStore();
  const tabStore = useMemo(() => createTabStore(store), [store]);
  const { key } = useRoute();
  const isSelected = useNavigationState(
    ({ routes, index }) => routes[index].key === key,
  );

  // A layout effect updates the tab before its first frame is drawn.
  useLayoutEffect(() => {
    if (!isSelected) {
      return undefined;
    }
    tabStore.notifyListeners();
    return store.subscribe(tabStore.notifyListeners);
  }, [isSelected, store, tabStore]);

  return <Provider store={tabStore}>{children}</Provider>;
};
