import type {CurrentUser} from '@bambalina/core/accounts/user';
import type {Keystore} from '../device/Device';
import {removeUserData, type Stores} from '../store/loadStores';
import type {QueryCache} from './queryCache';

export function createSession(
  keystore: Keystore,
  stores: Stores,
  queryCache: QueryCache,
) {
  let actionAfterSignIn: (() => void) | null = null;

  async function becomeGuest({
    hasExpired,
  }: {
    hasExpired: boolean;
  }): Promise<void> {
    // An Undo on screen belongs to the user who is leaving.
    stores.toast.setState({toast: null});
    // In parallel, so that a failed storage write cannot leave the token behind.
    await Promise.all([
      stores.session.setState({user: null, token: null, hasExpired}),
      keystore.removeToken(),
      queryCache.removeViewerQueries(),
    ]);
  }

  return {
    getUserId: () => stores.session.getState().user?.id ?? null,
    getToken: () => stores.session.getState().token,

    /** Ignores a token without a stored user: iOS keeps it after an uninstall. */
    async restore(): Promise<void> {
      if (!stores.session.getState().user) {
        return;
      }
      const token = await keystore.getToken();
      await (token
        ? stores.session.setState({token})
        : becomeGuest({hasExpired: true}));
    },

    async start(token: string, user: CurrentUser): Promise<void> {
      await keystore.setToken(token);
      await stores.session.setState({token, user, hasExpired: false});
    },

    async updateUser(user: CurrentUser): Promise<void> {
      if (stores.session.getState().user?.id === user.id) {
        await stores.session.setState({user});
      }
    },

    /** Keeps the user's queued writes and drafts for their next sign-in. */
    async expire(refusedToken: string): Promise<void> {
      if (stores.session.getState().token === refusedToken) {
        await becomeGuest({hasExpired: true});
      }
    },

    /** Removes the session and all of the user's private data from the phone. */
    async wipe(userId: string): Promise<void> {
      await becomeGuest({hasExpired: false});
      await removeUserData(stores, userId);
    },

    setActionAfterSignIn(action: () => void): void {
      actionAfterSignIn = action;
    },

    /** Runs the guest's action if they have signed in, and drops it otherwise. */
    settleActionAfterSignIn(): void {
      const action = actionAfterSignIn;
      actionAfterSignIn = null;
      if (stores.session.getState().user) {
        action?.();
      }
    },
  };
}

export type Session = ReturnType<typeof createSession>;
