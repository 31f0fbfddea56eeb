import {useServices} from './useServices';

export function useSignOut(userId: string) {
  const {api, session, stores, writeQueue} = useServices();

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
      // Signing out must work offline. The server's session then expires when idle.
      await api.call('signOut', {token}).catch(() => {});
    }
  }

  async function signOutEverywhere(): Promise<void> {
    await api.call('signOutEverywhere', {});
    await session.wipe(userId);
  }

  return {flushChanges, signOut, signOutEverywhere};
}
