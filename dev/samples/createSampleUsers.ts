import {eq} from 'drizzle-orm';
import type {SessionUser} from '../../server/src/accounts/sessions';
import {accounts, users} from '../../server/src/accounts/tables';
import {createProfile} from '../../server/src/accounts/users';
import type {ServerContext} from '../../server/src/context';
import {getOnlyRow} from '../../server/src/database/rows';
import {SAMPLE_EDITOR, SAMPLE_PEOPLE, type SamplePerson} from './accounts';

export type SampleUser = SamplePerson & SessionUser;

async function createSampleUser(
  context: ServerContext,
  person: SamplePerson,
): Promise<SampleUser> {
  const account = await context.db
    .insert(accounts)
    .values({email: person.email, createdAt: new Date(context.clock.now())})
    .returning()
    .then(getOnlyRow);
  const language = person.homeMarket === 'BUE' ? 'es' : 'en';
  return {
    ...person,
    ...(await createProfile(context, account.id, person, language)),
  };
}

export async function createSampleUsers(
  context: ServerContext,
): Promise<SampleUser[]> {
  const sampleUsers = await Promise.all(
    SAMPLE_PEOPLE.map(person => createSampleUser(context, person)),
  );
  await context.db
    .update(users)
    .set({role: 'editor'})
    .where(eq(users.handle, SAMPLE_EDITOR.handle));
  return sampleUsers;
}
