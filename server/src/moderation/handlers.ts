import type {moderationRoutes} from '@bambalina/core/moderation/routes';
import type {ServerContext} from '../context';
import type {Handlers} from '../http/handler';
import {listCases} from './caseQueue';
import {decideCase} from './decideCase';
import {reportReview} from './reportReview';
import {listSuspendedUsers, setSuspension} from './suspensions';

export function createModerationHandlers(
  context: ServerContext,
): Handlers<typeof moderationRoutes> {
  return {
    async reportReview({user, params, body}) {
      await reportReview(context, user.id, {reviewId: params.id, ...body});
      return {};
    },
    listModerationCases: ({query}) => listCases(context, query),
    async decideModerationCase({user, params, body}) {
      await decideCase(context, user.id, {
        reportId: params.id,
        decision: body.status,
      });
      return {};
    },
    listSuspendedUsers: ({query}) => listSuspendedUsers(context.db, query),
    async suspendUser({user, params: {userId}}) {
      await setSuspension(context.db, user.id, {userId, suspended: true});
      return {};
    },
    async liftSuspension({user, params: {userId}}) {
      await setSuspension(context.db, user.id, {userId, suspended: false});
      return {};
    },
  };
}
