import {z} from 'zod';
import {emptyResponseSchema, type RouteTable} from '../api/route';
import {
  emailCodeSchema,
  emailSchema,
  profileFieldsSchema,
  userChangesSchema,
} from './fields';
import {currentUserSchema} from './user';

export const signInResultSchema = z.object({
  token: z.string(),
  user: currentUserSchema.nullable().describe('Null until POST /me'),
});

export type SignInResult = z.output<typeof signInResultSchema>;

export const accountRoutes = {
  sendEmailCode: {
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    summary: 'E-mails a sign-in code',
    body: z.object({email: emailSchema}),
    response: emptyResponseSchema,
  },
  verifyEmailCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    summary: 'Exchanges a sign-in code for a session token',
    body: z.object({email: emailSchema, code: emailCodeSchema}),
    response: signInResultSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'session',
    summary: 'Ends the current session',
    response: emptyResponseSchema,
  },
  signOutEverywhere: {
    method: 'POST',
    path: '/auth/sign-out-everywhere',
    access: 'session',
    summary: 'Ends every session of the account, the current one too',
    response: emptyResponseSchema,
  },
  createProfile: {
    method: 'POST',
    path: '/me',
    access: 'session',
    summary: 'Creates the profile of a new account',
    body: profileFieldsSchema,
    response: currentUserSchema,
  },
  getCurrentUser: {
    method: 'GET',
    path: '/me',
    access: 'user',
    summary: 'Returns the signed-in user',
    response: currentUserSchema,
  },
  updateCurrentUser: {
    method: 'PATCH',
    path: '/me',
    access: 'user',
    summary: 'Changes the profile and preference fields that it is sent',
    body: userChangesSchema,
    response: currentUserSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'session',
    summary: 'Deletes the account and everything stored about it',
    response: emptyResponseSchema,
  },
  exportPersonalData: {
    method: 'GET',
    path: '/me/data',
    access: 'user',
    summary: 'Returns everything stored about the signed-in user',
    response: z.looseObject({version: z.number(), exportedAt: z.string()}),
  },
} as const satisfies RouteTable;
