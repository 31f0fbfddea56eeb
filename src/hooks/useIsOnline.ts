import {useSyncExternalStore} from 'react';
import {useDevice} from '../device/DeviceContext';

export function useIsOnline(): boolean {
  const {connectivity} = useDevice();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
