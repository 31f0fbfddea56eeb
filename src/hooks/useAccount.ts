import type {UserChanges} from '@bambalina/core/accounts/fields';
import type {CurrentUser} from '@bambalina/core/accounts/user';
import {formatLocalDate} from '@bambalina/core/time/localDate';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useDevice} from '../device/DeviceContext';
import {catalogueKeys, viewerKeys} from '../services/queryKeys';
import {useServices} from './useServices';
import {useUserId} from './useSession';

function getCurrentUserKey(userId: string | null) {
  return [...viewerKeys.root(userId), 'currentUser'];
}

/**
 * Picks up a role or profile that changed elsewhere, and keeps the language of
 * e-mails and pushes equal to the device's.
 */
export function useCurrentUserSync(): void {
  const {api, session, language} = useServices();
  const userId = useUserId();
  useQuery({
    queryKey: getCurrentUserKey(userId),
    enabled: userId !== null,
    async queryFn({signal}) {
      const user = await api.call('getCurrentUser', {signal});
      await session.updateUser(user);
      if (user.language !== language) {
        await api.call('updateCurrentUser', {body: {language}, signal});
      }
      return user;
    },
  });
}

function useStoreChangedUser() {
  const {session, queryClient} = useServices();
  return async (user: CurrentUser) => {
    // A read that started before the change would overwrite it.
    await queryClient.cancelQueries({queryKey: getCurrentUserKey(user.id)});
    await session.updateUser(user);
    void queryClient.invalidateQueries({queryKey: viewerKeys.social(user.id)});
  };
}

export function useUpdateUser() {
  const {api} = useServices();
  return useMutation({
    // Mutations of one scope run in order, so the last tap on a switch wins.
    scope: {id: 'updateUser'},
    mutationFn: (body: UserChanges) => api.call('updateCurrentUser', {body}),
    onSuccess: useStoreChangedUser(),
  });
}

export function useChangeAvatar() {
  const {api} = useServices();
  const {pickers} = useDevice();
  const storeChangedUser = useStoreChangedUser();

  async function pickAvatar() {
    const file = await pickers.pickImage();
    return file && api.call('setAvatar', {file});
  }

  return useMutation({
    mutationFn: (action: 'pick' | 'remove') =>
      action === 'pick' ? pickAvatar() : api.call('removeAvatar', {}),
    onSuccess: user => user && storeChangedUser(user),
  });
}

export function useDownloadPersonalData() {
  const {api, clock} = useServices();
  const {sharing} = useDevice();
  return useMutation({
    async mutationFn() {
      const personalData = await api.call('exportPersonalData', {});
      await sharing.shareFile({
        name: `bambalina-data-${formatLocalDate(clock.now())}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(personalData, null, 2),
      });
    },
  });
}

export function useDeleteAccount(userId: string): () => Promise<void> {
  const {api, session, queryClient} = useServices();
  return async () => {
    await api.call('deleteAccount', {});
    await session.wipe(userId);
    // Averages and public lists no longer include the user.
    void queryClient.invalidateQueries({queryKey: catalogueKeys.all});
    void queryClient.invalidateQueries({queryKey: viewerKeys.root(null)});
  };
}
