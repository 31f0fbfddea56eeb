import {PAGE_PATHS} from '@bambalina/core/links/linkPaths';
import {useDevice} from '../device/DeviceContext';
import {useServices} from './useServices';
import {useToast} from './useToast';

/** Returns a function that opens one of the server's pages in the system browser. */
export function useOpenPage(): (page: keyof typeof PAGE_PATHS) => void {
  const {apiUrl} = useServices();
  const {links} = useDevice();
  const {showError} = useToast();
  return page => {
    links.openUrl(apiUrl + PAGE_PATHS[page]).catch(showError);
  };
}
