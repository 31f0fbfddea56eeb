import type {SignInResult} from '@bambalina/core/accounts/routes';
import type {CurrentUser} from '@bambalina/core/accounts/user';
import {DAY_MS, HOUR_MS} from '@bambalina/core/time/durations';
import {eq, sql} from 'drizzle-orm';
import {hash, randomBytes} from 'node:crypto';
import type {ServerContext} from '../context';
import {defineBatchedQuery, selectKeys} from '../database/batchedQuery';
import type {Database} from '../database/connection';
import {
  selectEpochMs,
  selectJsonObject,
  type SelectedValue,
} from '../database/json';
import {definePreparedQuery} from '../database/preparedQuery';
import {sessions, users} from './tables';
import {findCurrentUser} from './users';

export const SESSION_IDLE_TIMEOUT_MS = 60 * DAY_MS;

// `lastUsedAt` is written at most this often, so that reads stay read-only.
const TOUCH_INTERVAL_MS = HOUR_MS;
const TOKEN_BYTE_COUNT = 32;

export type SessionUser = Pick<CurrentUser, 'id' | 'role' | 'suspended'>;

export interface Session {
  tokenHash: string;
  accountId: string;
  /** Null until the account has a profile. */
  user: SessionUser | null;
}

const sessionUserJson = selectJsonObject({
  id: users.id,
  role: users.role,
  suspended: users.suspended,
});

const sessionJson = selectJsonObject({
  accountId: sessions.accountId,
  lastUsedAt: selectEpochMs(sessions.lastUsedAt),
  user: sql<SessionUser | null>`(
    select ${sessionUserJson} from ${users} where ${users.accountId} = ${sessions.accountId}
  )`,
});

const sessionsQuery = definePreparedQuery(db =>
  db
    .select({
      row: sql<SelectedValue<typeof sessionJson> | null>`(
        select ${sessionJson} from ${sessions} where ${sessions.tokenHash} = key
      )`,
    })
    .from(selectKeys('text'))
    .prepare('find_sessions'),
);

const loadSession = defineBatchedQuery((db, tokenHashes: readonly string[]) =>
  sessionsQuery(db).execute({keys: tokenHashes}),
);

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export async function findSession(
  {db, clock}: ServerContext,
  tokenHash: string,
): Promise<Session | null> {
  const {row} = await loadSession(db, tokenHash);
  const now = clock.now();
  if (!row || now - row.lastUsedAt >= SESSION_IDLE_TIMEOUT_MS) {
    return null;
  }
  if (now - row.lastUsedAt >= TOUCH_INTERVAL_MS) {
    await db
      .update(sessions)
      .set({lastUsedAt: new Date(now)})
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return {tokenHash, accountId: row.accountId, user: row.user};
}

export async function startSession(
  db: Database,
  accountId: string,
  now: number,
): Promise<SignInResult> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await db.insert(sessions).values({
    tokenHash: hashToken(token),
    accountId,
    lastUsedAt: new Date(now),
  });
  return {token, user: await findCurrentUser(db, accountId)};
}

export async function endSession(
  db: Database,
  tokenHash: string,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function endAllSessions(
  db: Database,
  accountId: string,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.accountId, accountId));
}
