import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const URL_EXAMPLE =
  'DATABASE_URL=postgres://user:password@localhost:5432/postgres';

/** The server in DATABASE_URL, or else the local one as the current user. */
function getServerUrl(): URL {
  const {DATABASE_URL} = process.env;
  const url = new URL(DATABASE_URL || 'postgres://localhost/postgres');
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  if (!DATABASE_URL && socketDirectory) {
    url.searchParams.set('host', socketDirectory);
  }
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', userInfo().username);
  }
  return url;
}

function explainFailure(error: unknown): string {
  const {username} = userInfo();
  if (!(error instanceof pg.DatabaseError)) {
    return String(error).includes('password')
      ? `PostgreSQL requires a password: set ${URL_EXAMPLE}.`
      : `PostgreSQL is not answering: start it, or set ${URL_EXAMPLE}.`;
  }
  switch (error.code) {
    case '28000':
      return `PostgreSQL refused the user (${error.message}): run "sudo -u postgres createuser --createdb ${username}", or set ${URL_EXAMPLE}.`;
    case '42501':
      return `PostgreSQL denied the operation (${error.message}): grant the role CREATEDB, or name one that has it in ${URL_EXAMPLE}.`;
    default:
      return `PostgreSQL reported an error (${error.message}): check ${URL_EXAMPLE}.`;
  }
}

export async function runAdminQuery(text: string, values?: string[]) {
  const client = new pg.Client({
    connectionString: getServerUrl().href,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new Error(explainFailure(error));
  } finally {
    await client.end();
  }
}

/** Creates the database `name` if it is missing, and returns its URL. */
export async function ensureDatabase(
  name: string,
  templateName = 'template0',
): Promise<string> {
  const {rowCount} = await runAdminQuery(
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    );
  }
  const url = getServerUrl();
  url.pathname = `/${name}`;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
  );
}
