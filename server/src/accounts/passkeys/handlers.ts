import type {passkeyRoutes} from '@bambalina/core/accounts/passkeyRoutes';
import type {ServerContext} from '../../context';
import type {Handlers} from '../../http/handler';
import {buildAndroidAssociation, buildAppleAssociation} from './associations';
import {signInWithPasskey, startPasskeySignIn} from './authentication';
import {addPasskey, startRegistration} from './registration';
import {listPasskeyRows, removePasskey, toPasskey} from './storedPasskeys';

export function createPasskeyHandlers(
  context: ServerContext,
): Handlers<typeof passkeyRoutes> {
  const {db, settings} = context;
  return {
    startPasskeySignIn: () => startPasskeySignIn(context),
    signInWithPasskey: ({body}) => signInWithPasskey(context, body),
    startPasskeyRegistration: ({session}) =>
      startRegistration(context, session.accountId),
    addPasskey: ({session, user, body}) =>
      addPasskey(
        context,
        {accountId: session.accountId, userId: user.id},
        body,
      ),
    async listPasskeys({session}) {
      const rows = await listPasskeyRows(db, session.accountId);
      return {items: rows.map(toPasskey), nextCursor: null};
    },
    async removePasskey({session, params}) {
      await removePasskey(db, session.accountId, params.id);
      return {};
    },
    getAppleAssociation: async () => buildAppleAssociation(settings),
    getAndroidAssociation: async () => buildAndroidAssociation(settings),
  };
}
