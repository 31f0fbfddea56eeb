import type {accountRoutes} from '@bambalina/core/accounts/routes';
import type {ServerContext} from '../context';
import {getClientIp} from '../http/accessControl';
import type {Handlers} from '../http/handler';
import {deleteAccount} from './deleteAccount';
import {sendEmailCode} from './emailCodes';
import {exportPersonalData} from './personalData';
import {endAllSessions, endSession} from './sessions';
import {signInWithEmailCode} from './signIn';
import {createProfile, getCurrentUser, updateUser} from './users';

export function createAccountHandlers(
  context: ServerContext,
): Handlers<typeof accountRoutes> {
  const {db} = context;
  return {
    async sendEmailCode({body, language, request}) {
      await sendEmailCode(
        context,
        {email: body.email, purpose: 'signIn'},
        {ip: getClientIp(request), language},
      );
      return {};
    },
    verifyEmailCode: ({body}) =>
      signInWithEmailCode(context, body.email, body.code),
    async signOut({session}) {
      await endSession(db, session.tokenHash);
      return {};
    },
    async signOutEverywhere({session}) {
      await endAllSessions(db, session.accountId);
      return {};
    },
    createProfile: ({session, body, language}) =>
      createProfile(context, session.accountId, body, language),
    getCurrentUser: ({session}) => getCurrentUser(db, session.accountId),
    updateCurrentUser: ({session, user, body}) =>
      updateUser(db, {accountId: session.accountId, userId: user.id}, body),
    async deleteAccount({session}) {
      await deleteAccount(context, session.accountId);
      return {};
    },
    exportPersonalData: ({user}) => exportPersonalData(context, user.id),
  };
}
