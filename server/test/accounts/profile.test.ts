import {beforeEach, describe, expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();

describe('POST /me', () => {
  let account;

  beforeEach(async () => {
    account = await server.signIn('ana@example.com');
  });

  function createProfile(fields, client = account) {
    return client.post('/me', {displayName: 'Ana', handle: 'ana_1', ...fields});
  }

  test('is required before any other personal route', async () => {
    expect(await account.get('/me/log')).toMatchObject({
      status: 403,
      body: {code: 'profile_required'},
    });
  });

  test('trims and lower-cases the handle', async () => {
    expect((await createProfile({handle: ' Ana_1 '})).body.handle).toBe(
      'ana_1',
    );
  });

  test('refuses "ana_1" after "Ana_1"', async () => {
    await createProfile(
      {handle: 'Ana_1'},
      await server.signIn('first@example.com'),
    );
    expect(await createProfile({handle: 'ana_1'})).toMatchObject({
      status: 409,
      body: {code: 'handle_taken'},
    });
  });

  test.each([
    {handle: 'ab'},
    {handle: 'niño'},
    {handle: 'a'.repeat(21)},
    {displayName: ' '},
    {displayName: 'a'.repeat(51)},
  ])('refuses %o', async fields => {
    expect((await createProfile(fields)).status).toBe(400);
  });

  test('refuses a body over 64 KB', async () => {
    expect(
      (await createProfile({displayName: 'a'.repeat(65_536)})).status,
    ).toBe(413);
  });

  test('tells a repeated request that the profile exists', async () => {
    await createProfile();
    expect((await createProfile()).body.code).toBe('profile_exists');
  });
});

describe('PATCH /me', () => {
  let user;

  beforeEach(async () => {
    user = await server.createUser();
  });

  test.each([
    {displayName: 'Inés Duarte', handle: 'ines'},
    {notifyOnLike: false, language: 'es'},
  ])('changes only %o', async changes => {
    const {body: before} = await user.get('/me');
    const {body: after} = await user.patch('/me', changes);
    expect(after).toEqual({...before, ...changes});
    expect((await user.get('/me')).body).toEqual(after);
  });

  test('ignores the fields that a user may not set', async () => {
    const {body: before} = await user.get('/me');
    await user.patch('/me', {
      role: 'editor',
      email: 'other@example.com',
      followerCount: 9,
    });
    expect((await user.get('/me')).body).toEqual(before);
  });

  test('refuses the handle of another user', async () => {
    const {handle} = await server.createUser();
    expect((await user.patch('/me', {handle})).status).toBe(409);
  });

  test('makes the new name searchable', async () => {
    await user.patch('/me', {displayName: 'Inés Duarte'});
    expect((await server.guest.get('/users?q=ines')).body.items).toMatchObject([
      {id: user.id},
    ]);
  });
});
