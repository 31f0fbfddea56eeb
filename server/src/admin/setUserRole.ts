import {emailSchema} from '@bambalina/core/accounts/fields';
import type {CurrentUser} from '@bambalina/core/accounts/user';
import {and, eq} from 'drizzle-orm';
import {accounts, users} from '../accounts/tables';
import type {Database} from '../database/connection';

export async function setUserRole(
  db: Database,
  emailText: string,
  role: CurrentUser['role'],
): Promise<void> {
  const email = emailSchema.safeParse(emailText).data;
  if (!email) {
    throw new Error(`"${emailText}" is not an e-mail address.`);
  }
  const [user] = await db
    .update(users)
    .set({role})
    .from(accounts)
    .where(and(eq(accounts.id, users.accountId), eq(accounts.email, email)))
    .returning({handle: users.handle});
  if (!user) {
    throw new Error(
      `No user has the address ${email}. They must sign in and choose a handle first.`,
    );
  }
  const state =
    role === 'editor' ? 'is now an editor' : 'is no longer an editor';
  console.log(`${email} (@${user.handle}) ${state}.`);
}
