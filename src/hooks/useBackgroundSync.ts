import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDevice} from '../device/DeviceContext';
import {useCurrentUserSync} from './useAccount';
import {useServices} from './useServices';
import {useUserId} from './useSession';

/** Sends queued writes and refreshes reads at launch, sign-in, reconnect and foreground. */
export function useBackgroundSync(): void {
  const {writeQueue, queryClient, persisters} = useServices();
  const {connectivity} = useDevice();
  const userId = useUserId();

  useCurrentUserSync();

  useEffect(() => {
    void writeQueue.flush();
  }, [writeQueue, userId]);

  useEffect(() => {
    function synchronize() {
      void writeQueue.flush();
      void queryClient.invalidateQueries({}, {cancelRefetch: false});
    }
    const unsubscribe = connectivity.subscribe(isOnline => {
      if (isOnline) {
        synchronize();
      }
    });
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        synchronize();
      } else if (appState === 'background') {
        void persisters.recent.persisterGc();
      }
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [connectivity, writeQueue, queryClient, persisters]);
}
