import { useEffect } from 'react';
import { AppState } from 'react-native';

import { recordChange, snapshotPendingChanges } from './store/backupThunks';
import { useAppStore } from './store/hooks';

/** Tracks changes for snapshots and the backup reminder, and snapshots on leaving the foreground. */
export function useAutomaticSnapshots(): void {
  const store = useAppStore();

  useEffect(() => {
    let previousState = store.getState();
    const unsubscribe = store.subscribe(() => {
      const { loadStatus, records } = previousState;
      previousState = store.getState();
      if (loadStatus === 'ready' && records !== previousState.records) {
        void store.dispatch(recordChange(records));
      }
    });
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') void store.dispatch(snapshotPendingChanges());
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [store]);
}
