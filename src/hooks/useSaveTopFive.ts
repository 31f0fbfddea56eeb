import type {Profile} from '@bambalina/core/social/profile';
import {useMutation} from '@tanstack/react-query';
import {getProfileKey} from './useProfile';
import {useServices} from './useServices';
import {useUserId} from './useSession';

export function useSaveTopFive(onSaved: () => void) {
  const {api, writeQueue, queryClient} = useServices();
  const userId = useUserId();
  return useMutation({
    async mutationFn(productionIds: string[]) {
      // The server accepts a production only after its log entry has arrived.
      await writeQueue.flush();
      return api.call('replaceTopFive', {body: {productionIds}});
    },
    onSuccess({topFive}) {
      const queryKey = getProfileKey(userId, userId);
      queryClient.setQueryData<Profile>(
        queryKey,
        profile => profile && {...profile, topFive},
      );
      void queryClient.invalidateQueries({queryKey});
      onSaved();
    },
  });
}
