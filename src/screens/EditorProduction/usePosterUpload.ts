import {useMutation} from '@tanstack/react-query';
import {useDevice} from '../../device/DeviceContext';
import {useServices} from '../../hooks/useServices';

/** Opens the photo picker, then uploads the chosen image. */
export function usePosterUpload(onUploaded: (posterUrl: string) => void) {
  const {api} = useServices();
  const {pickers} = useDevice();
  return useMutation({
    async mutationFn() {
      const file = await pickers.pickImage();
      if (file) {
        onUploaded((await api.call('uploadImage', {file})).imageUrl);
      }
    },
  });
}
