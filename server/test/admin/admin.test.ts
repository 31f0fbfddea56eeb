import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {parseCommand} from '../../src/admin/parseCommand';
import {setUpTestServer} from '../support/setUpTestServer';
import {createTestDatabase} from '../support/testDatabase';

// globalSetup.ts builds it.
const MAIN_PATH = fileURLToPath(
  new URL('../../dist/admin.js', import.meta.url),
);
const HEADER = 'market,venue,title,opening_date';

const server = setUpTestServer();

async function writeTemporaryFile(content) {
  const directory = await mkdtemp(join(tmpdir(), 'bambalina-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const path = join(directory, 'season.csv');
  await writeFile(path, content);
  return path;
}

describe('commands', () => {
  function runCommand(...args) {
    return parseCommand(args)(server.context);
  }

  beforeEach(() => {
    vi.spyOn(console, 'log').mockImplementation(() => {});
    vi.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => {
    vi.restoreAllMocks();
    vi.unstubAllEnvs();
  });

  test('grant-editor applies to a session that is already open', async () => {
    const user = await server.createUser();

    await runCommand('grant-editor', user.email.toUpperCase());

    expect((await user.get('/editor/exports/WE')).status).toBe(200);
  });

  test('revoke-editor applies to a session that is already open', async () => {
    const editor = await server.createUser({role: 'editor'});

    await runCommand('revoke-editor', editor.email);

    expect((await editor.get('/editor/exports/WE')).status).toBe(403);
  });

  test('grant-editor fails for an address with no user', async () => {
    await expect(runCommand('grant-editor', 'new@example.com')).rejects.toThrow(
      'must sign in',
    );
  });

  test('import --dry-run stores nothing', async () => {
    const path = await writeTemporaryFile('market,venue\nWE,Lyric');

    await runCommand('import', path, '--dry-run');

    expect(await server.query('select from venues')).toEqual([]);
  });

  test('import stores nothing when npm has taken --dry-run as its own flag', async () => {
    const path = await writeTemporaryFile('market,venue\nWE,Lyric');
    vi.stubEnv('npm_config_dry_run', 'true');

    await runCommand('import', path);

    expect(await server.query('select from venues')).toEqual([]);
  });

  test('import asks for --date-order when the dates are ambiguous', async () => {
    const path = await writeTemporaryFile(
      `${HEADER}\nWE,Lyric,Lear,03/04/2027`,
    );

    await expect(runCommand('import', path)).rejects.toThrow(
      '--date-order day-first if "03/04/2027" is 2027-04-03',
    );
  });

  test('export --output writes the market to a file', async () => {
    await server.createVenue({name: 'Lyric'});
    const path = await writeTemporaryFile('');

    await runCommand('export', 'we', '--output', path);

    expect(await readFile(path, 'utf8')).toContain('WE,Lyric,Soho');
  });

  test('an unknown market is refused with the valid ones', () => {
    expect(() => runCommand('export', 'Paris')).toThrow('BUE, BWY, WE');
  });
});

describe('the process', () => {
  async function spawnImport(content) {
    const database = await createTestDatabase('template0');
    onTestFinished(database.drop);
    return promisify(execFile)(
      process.execPath,
      [MAIN_PATH, 'import', await writeTemporaryFile(content)],
      {env: {...process.env, DATABASE_URL: database.url}},
    );
  }

  test('migrates an empty database, imports and prints the counts', async () => {
    const {stdout} = await spawnImport(`${HEADER}\nWE,Lyric,Lear,2027-01-02`);

    expect(stdout).toContain('Productions: 1 created, 0 changed, 0 unchanged');
  });

  test('prints the faults and exits with status 1', async () => {
    await expect(
      spawnImport(`${HEADER}\nWE,Lyric,Lear,soon`),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Row 2, column opening_date'),
    });
  });
});
