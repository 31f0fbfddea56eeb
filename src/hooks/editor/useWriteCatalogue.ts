import type {ApiClient} from '../../services/apiClient';
import {catalogueKeys, viewerKeys} from '../../services/queryKeys';
import {useServices} from '../useServices';

/** Returns `api.call` for an editor's write, which makes every list of cards stale. */
export function useWriteCatalogue(): ApiClient['call'] {
  const {api, queryClient} = useServices();
  return async (name, input) => {
    const response = await api.call(name, input);
    void queryClient.invalidateQueries({queryKey: catalogueKeys.all});
    void queryClient.invalidateQueries({queryKey: viewerKeys.all});
    return response;
  };
}
