import {z} from 'zod';
import {publicUserSchema} from '../accounts/user';
import {createPageSchema, pageQuerySchema} from '../api/pagination';
import {
  emptyResponseSchema,
  idParamsSchema,
  userIdParamsSchema,
  type RouteTable,
} from '../api/route';
import {
  caseStatusSchema,
  decisionSchema,
  moderationCaseSchema,
  reportReasonSchema,
} from './report';

export const moderationRoutes = {
  reportReview: {
    method: 'POST',
    path: '/reviews/:id/reports',
    access: 'user',
    summary: 'Reports a review; repeating an open report changes nothing',
    params: idParamsSchema,
    body: z.object({reason: reportReasonSchema}),
    response: emptyResponseSchema,
  },
  listModerationCases: {
    method: 'GET',
    path: '/editor/reports',
    access: 'editor',
    summary:
      'Lists reported reviews: open ones hidden first, then oldest; decided ones latest first',
    query: pageQuerySchema.extend({status: caseStatusSchema.default('open')}),
    response: createPageSchema(moderationCaseSchema),
  },
  decideModerationCase: {
    method: 'PUT',
    path: '/editor/reports/:id',
    access: 'editor',
    summary:
      'Hides or shows the reported review and closes all its open reports, or reverses a decision',
    params: idParamsSchema,
    body: z.object({status: decisionSchema}),
    response: emptyResponseSchema,
  },
  listSuspendedUsers: {
    method: 'GET',
    path: '/editor/suspensions',
    access: 'editor',
    summary: 'Lists suspended accounts by handle',
    query: pageQuerySchema,
    response: createPageSchema(publicUserSchema),
  },
  suspendUser: {
    method: 'PUT',
    path: '/editor/suspensions/:userId',
    access: 'editor',
    summary: 'Suspends an account and hides its review texts',
    params: userIdParamsSchema,
    response: emptyResponseSchema,
  },
  liftSuspension: {
    method: 'DELETE',
    path: '/editor/suspensions/:userId',
    access: 'editor',
    summary: 'Lifts an account’s suspension',
    params: userIdParamsSchema,
    response: emptyResponseSchema,
  },
} as const satisfies RouteTable;
