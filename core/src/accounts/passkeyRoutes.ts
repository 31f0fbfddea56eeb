import {z} from 'zod';
import {createPageSchema} from '../api/pagination';
import {
  emptyResponseSchema,
  idParamsSchema,
  type RouteTable,
} from '../api/route';
import {signInResultSchema} from './routes';

export const MAX_PASSKEY_COUNT = 10;

const base64UrlSchema = z.string().regex(/^[\w-]+={0,2}$/);

const credentialSchema = z.object({
  id: base64UrlSchema,
  rawId: base64UrlSchema,
  type: z.literal('public-key').default('public-key'),
  clientExtensionResults: z.object({}).default({}),
});

export const registrationSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64UrlSchema,
    attestationObject: base64UrlSchema,
    transports: z
      .array(z.string().regex(/^[\w-]{1,32}$/))
      .max(16)
      .default([]),
  }),
});

export const assertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
  }),
});

const ceremonyOptionsSchema = z.record(z.string(), z.unknown());

const passkeySchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});

export type Registration = z.output<typeof registrationSchema>;
export type Assertion = z.output<typeof assertionSchema>;
export type Passkey = z.output<typeof passkeySchema>;

export const passkeyRoutes = {
  startPasskeySignIn: {
    method: 'POST',
    path: '/auth/passkey/options',
    access: 'public',
    summary: 'Returns WebAuthn request options with a one-use challenge',
    response: ceremonyOptionsSchema,
  },
  signInWithPasskey: {
    method: 'POST',
    path: '/auth/passkey/verify',
    access: 'public',
    summary: 'Exchanges a WebAuthn assertion for a session token',
    body: assertionSchema,
    response: signInResultSchema,
  },
  startPasskeyRegistration: {
    method: 'POST',
    path: '/me/passkeys/options',
    access: 'user',
    summary: 'Returns WebAuthn creation options with a one-use challenge',
    response: ceremonyOptionsSchema,
  },
  addPasskey: {
    method: 'POST',
    path: '/me/passkeys',
    access: 'user',
    summary: 'Stores a new WebAuthn credential and e-mails its owner',
    body: registrationSchema,
    response: passkeySchema,
  },
  listPasskeys: {
    method: 'GET',
    path: '/me/passkeys',
    access: 'user',
    summary: 'Lists the passkeys, oldest first',
    response: createPageSchema(passkeySchema),
  },
  removePasskey: {
    method: 'DELETE',
    path: '/me/passkeys/:id',
    access: 'user',
    summary: 'Removes a passkey',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  getAppleAssociation: {
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    access: 'public',
    summary: 'Lets the iOS app use this domain’s passkeys and links',
    response: z.record(z.string(), z.unknown()),
  },
  getAndroidAssociation: {
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    access: 'public',
    summary: 'Lets the Android app use this domain’s passkeys and links',
    response: z.array(z.unknown()),
  },
} as const satisfies RouteTable;
