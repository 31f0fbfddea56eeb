import {expect, test} from 'vitest';
import {setUpTestServer} from '../../server/test/support/setUpTestServer';
import {SAMPLE_REGULAR} from './accounts';
import {loadSamples} from './loadSamples';

const server = setUpTestServer();

test('a sample account signs in with a real code and finds a full feed', async () => {
  await loadSamples(server.context);

  const user = await server.signIn(SAMPLE_REGULAR.email);

  expect((await user.get('/feed')).body.items).toHaveLength(30);
});
