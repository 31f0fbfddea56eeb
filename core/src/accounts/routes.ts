import {z} from 'zod';
import {emptyResponseSchema, type RouteTable} from '../api/route';
import {emailCodeSchema, emailSchema, profileFieldsSchema} from './fields';
import {currentUserSchema} from './user';

const signInResultSchema = z.object({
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
} as const satisfies RouteTable;
