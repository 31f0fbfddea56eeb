import {expect, test} from 'vitest';
import {DEFAULT_LIMITS} from '../../src/limits';
import {fetchPage} from '../support/pages';
import {findTablesContaining} from '../support/searchDatabase';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer({limits: DEFAULT_LIMITS});
const email = 'ana@example.com';

function submitEmail(address = email) {
  return fetchPage(`${server.url}/delete-account`, {form: {email: address}});
}

function submitCode(code = server.inbox.getLatestCode(email)) {
  return fetchPage(`${server.url}/delete-account/confirm`, {
    form: {email, code},
  });
}

function getWrongCode(): string {
  return server.inbox.getLatestCode(email) === '000000' ? '000001' : '000000';
}

test('the e-mailed code deletes the account and its ratings', async () => {
  const user = await server.createUser({handle: 'ana'});
  const {id} = await server.createProduction();
  await user.put(`/log/${id}`, {score: 8});

  await submitEmail(' Ana@Example.com');
  const page = await submitCode();

  expect(page.getTexts('h1')).toEqual(['Deletion complete']);
  expect(await findTablesContaining(server, email)).toEqual([]);
  expect((await server.guest.get(`/productions/${id}`)).body.ratingCount).toBe(
    0,
  );
});

test('the e-mail says that the code deletes the account', async () => {
  await submitEmail();

  expect(server.inbox.messages).toMatchObject([
    {subject: expect.stringContaining('delete your Bambalina account')},
  ]);
});

test('known and unknown addresses get the same pages', async () => {
  async function readDeletionPages() {
    return [(await submitEmail()).source, (await submitCode()).source];
  }
  const unknownAddressPages = await readDeletionPages();
  await server.createUser({handle: 'ana'});

  expect(await readDeletionPages()).toEqual(unknownAddressPages);
});

test('a wrong code shows the form with an error and keeps the account', async () => {
  const user = await server.createUser({handle: 'ana'});
  await submitEmail();

  const page = await submitCode(getWrongCode());

  expect(page.status).toBe(400);
  expect(page.getTexts('form [role=alert]')).toEqual([
    expect.stringContaining('That code is wrong'),
  ]);
  expect((await user.get('/me')).status).toBe(200);
});

test('five wrong guesses invalidate the code', async () => {
  await submitEmail();
  await Promise.all(Array.from({length: 5}, () => submitCode(getWrongCode())));

  expect((await submitCode()).status).toBe(400);
});

test('a sign-in code does not delete an account', async () => {
  await server.guest.post('/auth/code', {email});

  expect((await submitCode()).status).toBe(400);
});

test('a deletion code does not sign in', async () => {
  await submitEmail();
  const code = server.inbox.getLatestCode(email);

  const {status} = await server.guest.post('/auth/verify', {email, code});

  expect(status).toBe(400);
});

test('deletion and sign-in share the limit of five codes an hour', async () => {
  await Promise.all(
    Array.from({length: 5}, () => server.guest.post('/auth/code', {email})),
  );

  const {status, headers} = await submitEmail();

  expect(status).toBe(429);
  expect(headers.get('retry-after')).toBe('3600');
});

test('an invalid address stays in its field, with an error', async () => {
  const page = await submitEmail('"><b>');

  expect(page.getTexts('[role=alert]')).toEqual([
    'Enter a valid e-mail address.',
  ]);
  expect(page.source).toContain('value="&quot;&gt;&lt;b&gt;"');
});

test.each([
  ['no body', undefined, 400],
  ['a JSON body', {email}, 415],
  ['a multipart body', new FormData(), 415],
])('a request with %s is refused', async (_case, body, expectedStatus) => {
  for (const path of ['/delete-account', '/delete-account/confirm']) {
    expect((await server.guest.post(path, body)).status).toBe(expectedStatus);
  }
});

test('the API does not accept form bodies', async () => {
  const {status} = await fetchPage(`${server.url}/auth/code`, {form: {email}});

  expect(status).toBe(415);
});
