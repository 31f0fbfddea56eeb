import type {Passkey} from '@bambalina/core/accounts/passkeyRoutes';
import {and, eq} from 'drizzle-orm';
import type {Database} from '../../database/connection';
import {commonErrors} from '../../http/errors';
import {passkeys} from '../tables';

export type PasskeyRow = typeof passkeys.$inferSelect;

export function toPasskey({id, createdAt, lastUsedAt}: PasskeyRow): Passkey {
  return {
    id,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  };
}

export function listPasskeyRows(
  db: Database,
  accountId: string,
): Promise<PasskeyRow[]> {
  return db
    .select()
    .from(passkeys)
    .where(eq(passkeys.accountId, accountId))
    .orderBy(passkeys.createdAt, passkeys.id);
}

export async function removePasskey(
  db: Database,
  accountId: string,
  passkeyId: string,
): Promise<void> {
  const {rowCount} = await db
    .delete(passkeys)
    .where(and(eq(passkeys.id, passkeyId), eq(passkeys.accountId, accountId)));
  if (rowCount === 0) {
    throw commonErrors.notFound();
  }
}
