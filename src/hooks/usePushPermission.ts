import {useQuery} from '@tanstack/react-query';
import {useDevice} from '../device/DeviceContext';
import {useServices} from './useServices';

const PERMISSION_KEY = ['device', 'pushPermission'];

/** As a query, the status is read again on return from the system's settings. */
export function usePushPermission() {
  const {push, queryClient} = useServices();
  const {notifications, links} = useDevice();
  const {data: status} = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermissionStatus(),
    enabled: push !== undefined,
  });

  /** Shows the system's prompt or, once that was refused, the app's system settings. */
  async function requestPermission(): Promise<void> {
    if (status === 'denied') {
      await links.openAppSettings();
      return;
    }
    queryClient.setQueryData(
      PERMISSION_KEY,
      await notifications.requestPermission(),
    );
  }

  return {
    /** Undefined while it loads, and always in a build without a push gateway. */
    status,
    requestPermission,
  };
}
