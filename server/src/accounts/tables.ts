import {USER_ROLES} from '@bambalina/core/accounts/user';
import {LANGUAGES} from '@bambalina/core/text/language';
import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  bytesColumn,
  counterColumn,
  idColumn,
  instantColumn,
} from '../database/columns';
import {images} from '../images/tables';

export const userRole = pgEnum('user_role', USER_ROLES);
export const userLanguage = pgEnum('user_language', LANGUAGES);

/** The sign-in identity. No public query joins it, so addresses cannot leak. */
export const accounts = pgTable('accounts', {
  id: idColumn(),
  email: text().notNull().unique(),
  createdAt: instantColumn().notNull(),
});

const accountIdColumn = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, {onDelete: 'cascade'});

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    accountId: accountIdColumn().unique('users_account_id_unique'),
    handle: text().notNull().unique(),
    displayName: text().notNull(),
    /** `foldText` of the display name and the handle. */
    foldedName: text().notNull(),
    avatarImageId: text().references(() => images.id),
    role: userRole().notNull().default('user'),
    language: userLanguage().notNull(),
    notifyOnFollow: boolean().notNull().default(true),
    notifyOnLike: boolean().notNull().default(true),
    suspended: boolean().notNull().default(false),
    followerCount: counterColumn(),
    followingCount: counterColumn(),
    seenCount: counterColumn(),
    createdAt: instantColumn().notNull(),
  },
  table => [
    check('users_handle_format', sql`${table.handle} ~ '^[a-z0-9_]{3,20}$'`),
    index('users_search').using('gin', table.foldedName.op('gin_trgm_ops')),
    index('users_suspended')
      .on(table.handle)
      .where(sql`${table.suspended}`),
    index('users_by_avatar').on(table.avatarImageId),
  ],
);

export const userIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    accountId: accountIdColumn(),
    lastUsedAt: instantColumn().notNull(),
  },
  table => [index('sessions_by_account').on(table.accountId)],
);

export const emailCodes = pgTable('email_codes', {
  addressHmac: text().primaryKey(),
  codeHmac: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: instantColumn().notNull(),
});

export const passkeys = pgTable(
  'passkeys',
  {
    id: idColumn(),
    accountId: accountIdColumn(),
    credentialId: text().notNull().unique('passkeys_credential_id_unique'),
    publicKey: bytesColumn().notNull(),
    signatureCount: bigint({mode: 'number'}).notNull(),
    transports: text().array().notNull(),
    createdAt: instantColumn().notNull(),
    lastUsedAt: instantColumn(),
  },
  table => [index('passkeys_by_account').on(table.accountId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challenge: text().primaryKey(),
  /** Null for a sign-in, where the account is not known yet. */
  accountId: uuid().references(() => accounts.id, {onDelete: 'cascade'}),
  expiresAt: instantColumn().notNull(),
});
