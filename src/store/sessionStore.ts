import type {CurrentUser} from '@bambalina/core/accounts/user';
import type {Storage} from '../device/Device';
import {loadPersistedStore} from './persistedStore';

interface SessionState {
  user: CurrentUser | null;
  /** Persisted in the keystore only. */
  token: string | null;
  /** True after a 401 has ended the session, until the user has been told. */
  hasExpired: boolean;
}

export function loadSessionStore(storage: Storage) {
  return loadPersistedStore<SessionState>(storage, {
    name: 'session',
    version: 1,
    initialState: {user: null, token: null, hasExpired: false},
    partialize: ({user}) => ({user}),
  });
}
