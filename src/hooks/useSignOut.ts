import {useMutation} from '@tanstack/react-query';
import {RefusalError} from '../services/apiErrors';
import {useServices} from './useServices';

export function useSignOut(userId: string) {
  const {api, session, stores, writeQueue} = useServices();

  // Signing out works offline, so ending the server's session is retried while the app runs.
  const revocation = useMutation({
    mutationFn: (token: string) => api.call('signOut', {token}),
    retry: (_failureCount, error) =>
      !(error instanceof RefusalError && error.status === 401),
  });

  /** Sends what it can, and returns how many writes and drafts signing out would discard. */
  async function flushChanges(): Promise<number> {
    await writeQueue.flush();
    return [
      ...stores.queue.getState().writes,
      ...stores.drafts.getState().drafts,
    ].filter(change => change.userId === userId).length;
  }

  async function signOut(): Promise<void> {
    const token = session.getToken();
    await session.wipe(userId);
    if (token) {
      revocation.mutate(token);
    }
  }

  async function signOutEverywhere(): Promise<void> {
    await api.call('signOutEverywhere', {});
    await session.wipe(userId);
  }

  return {flushChanges, signOut, signOutEverywhere};
}
