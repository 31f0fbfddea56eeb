import {expect, test} from 'vitest';
import {fetchPage} from '../support/pages';
import {startSecondServer} from '../support/secondServer';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer({
  variables: {MAIL_FROM: 'Bambalina <mail@example.com>', CONTACT_EMAIL: ''},
});

test.each([
  ['en-US,es;q=0.8', 'Privacy'],
  ['es-AR', 'Privacidad'],
  ['fr-FR,en-US', 'Privacidad'],
  ['*', 'Privacidad'],
])('Accept-Language %s gets the heading %s', async (language, heading) => {
  const page = await fetchPage(`${server.url}/privacy`, {language});

  expect(page.getTexts('h1')).toEqual([heading]);
  expect(page.headers.get('vary')).toContain('accept-language');
});

test.each(['/', '/privacy', '/community-rules', '/contact', '/delete-account'])(
  '%s is served with a policy that allows no script',
  async path => {
    const {status, headers} = await fetchPage(server.url + path);
    const policy = headers.get('content-security-policy');

    expect(status).toBe(200);
    expect(policy).toContain("default-src 'none'");
    expect(policy).not.toContain('script-src');
  },
);

test('the contact page gives CONTACT_EMAIL', async () => {
  const {url} = await startSecondServer(server, {
    settings: {...server.context.settings, CONTACT_EMAIL: 'help@example.com'},
  });

  const page = await fetchPage(`${url}/contact`);

  expect(page.getLinkUrl('help@example.com')).toBe('mailto:help@example.com');
});

test('the contact page falls back to the address in MAIL_FROM', async () => {
  const page = await fetchPage(`${server.url}/contact`);

  expect(page.getLinkUrl('mail@example.com')).toBe('mailto:mail@example.com');
});
