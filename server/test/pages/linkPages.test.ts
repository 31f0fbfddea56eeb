import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {createImageUpload, createSolidImage} from '../support/images';
import {fetchPage} from '../support/pages';
import {setUpTestServer} from '../support/setUpTestServer';

const PUBLIC_URL = 'https://bambalina.example';
const TICKET_URL = 'https://tickets.example/hamlet?day=1&seat=2';
const MARKUP_TEXT = '</script><b>&"';

const server = setUpTestServer({variables: {PUBLIC_URL}});

function openPage(path: string, language?: string) {
  return fetchPage(server.url + path, {language});
}

async function fetchPreviewImage(path: string) {
  const imageUrl = (await openPage(path)).getOpenGraphValue('image');
  const {bytes} = await server.guest.get(imageUrl.replace(PUBLIC_URL, ''));
  return sharp(bytes).metadata();
}

describe('a production page', () => {
  test('links to the ticket seller and to the app', async () => {
    const {id} = await server.createProduction({ticketUrl: TICKET_URL});

    const page = await openPage(`/p/${id}`);

    expect(page.getLinkUrl('Buy tickets')).toBe(TICKET_URL);
    expect(page.getLinkUrl('Open in the app')).toBe(`bambalina://p/${id}`);
  });

  test.each([
    ['has closed', {ticketUrl: TICKET_URL, closingDate: '2027-01-06'}],
    ['has an http link', {ticketUrl: 'http://tickets.example/hamlet'}],
  ])('has no ticket link if the production %s', async (_case, fields) => {
    const {id} = await server.createProduction(fields);

    const {status, source} = await openPage(`/p/${id}`);

    expect(status).toBe(200);
    expect(source).not.toContain('tickets.example');
  });

  test('lists the next performances in the venue’s time zone', async () => {
    const {id} = await server.createProduction({
      market: 'BUE',
      startsAt: ['2027-01-06T23:00Z', '2027-01-09T01:00Z', '2027-01-10T03:30Z'],
    });

    const page = await openPage(`/p/${id}`);

    expect(page.getTexts('li')).toEqual([
      'Fri 8 Jan 22:00',
      'Sun 10 Jan 00:30 (Saturday night)',
    ]);
  });

  test('describes the run and its performances as a TheaterEvent', async () => {
    const {id} = await server.createProduction({
      title: 'Hamlet',
      ticketUrl: TICKET_URL,
      openingDate: '2026-11-01',
      startsAt: ['2027-03-31T18:30Z'],
      venue: await server.createVenue({name: 'Halcyon', address: '1 Strand'}),
    });

    expect((await openPage(`/p/${id}`)).getStructuredData()).toMatchObject({
      '@context': 'https://schema.org',
      '@type': 'TheaterEvent',
      name: 'Hamlet',
      url: `${PUBLIC_URL}/p/${id}`,
      startDate: '2026-11-01',
      location: {name: 'Halcyon', address: {streetAddress: '1 Strand'}},
      offers: {url: TICKET_URL},
      subEvent: [{startDate: '2027-03-31T19:30:00+01:00'}],
    });
  });

  test('has the uploaded poster as its preview image', async () => {
    const editor = await server.createUser({role: 'editor'});
    const upload = createImageUpload(await createSolidImage().png().toBuffer());
    const {body} = await editor.post('/editor/images', upload);
    const {id} = await server.createProduction({posterImageId: body.imageId});

    expect(await fetchPreviewImage(`/p/${id}`)).toMatchObject({
      format: 'jpeg',
      width: 60,
      height: 90,
    });
  });

  test.each(['Hamlet', MARKUP_TEXT, '🎭'])(
    'has a drawn PNG as the preview image of %s, which has no poster',
    async title => {
      const {id} = await server.createProduction({title});

      expect(await fetchPreviewImage(`/p/${id}`)).toMatchObject({
        format: 'png',
        width: 600,
        height: 900,
      });
    },
  );
});

describe(`the text ${MARKUP_TEXT}`, () => {
  test('stays text in a production’s page, tags and structured data', async () => {
    const {id} = await server.createProduction({
      title: MARKUP_TEXT,
      versionLabel: MARKUP_TEXT,
      synopsis: MARKUP_TEXT,
    });

    const page = await openPage(`/p/${id}`);

    expect(page.source).not.toContain('<b>');
    expect(page.getTexts('h1')).toEqual([MARKUP_TEXT]);
    expect(page.getTexts('title')).toEqual([`${MARKUP_TEXT} · Bambalina`]);
    expect(page.getOpenGraphValue('title')).toBe(MARKUP_TEXT);
    expect(page.getStructuredData().name).toBe(MARKUP_TEXT);
  });

  test('stays text in the pages of a venue and a profile', async () => {
    const venue = await server.createVenue({
      name: MARKUP_TEXT,
      area: MARKUP_TEXT,
    });
    const user = await server.createUser({displayName: MARKUP_TEXT});

    for (const path of [`/v/${venue.id}`, `/u/${user.id}`]) {
      const page = await openPage(path);
      expect(page.source).not.toContain('<b>');
      expect(page.getTexts('h1')).toEqual([MARKUP_TEXT]);
    }
  });
});

test('a venue page lists running productions, then upcoming ones, and no closed ones', async () => {
  const venue = await server.createVenue();
  await server.createProduction({
    venue,
    title: 'Medea',
    openingDate: '2027-02-01',
  });
  await server.createProduction({venue, title: 'Hamlet'});
  await server.createProduction({
    venue,
    title: 'Yerma',
    closingDate: '2026-12-01',
  });

  expect((await openPage(`/v/${venue.id}`)).getTexts('h2, h3')).toEqual([
    'Now playing',
    'Hamlet',
    'Coming soon',
    'Medea',
  ]);
});

test('no page holds review text or an e-mail address', async () => {
  const user = await server.createUser();
  const {id, venue} = await server.createProduction({title: 'Hamlet'});
  await user.put(`/log/${id}`, {score: 9, reviewText: 'Everyone dies'});
  await user.put('/me/top-five', {productionIds: [id]});
  const {body} = await server.guest.get(`/productions/${id}/reviews`);
  const [review] = body.items;

  for (const path of [
    `/p/${id}`,
    `/v/${venue.id}`,
    `/u/${user.id}`,
    `/r/${review.id}`,
  ]) {
    const {source} = await openPage(path);
    expect(source).toContain('Hamlet');
    expect(source).not.toContain('Everyone dies');
    expect(source).not.toContain(user.email);
  }
});

test.each(['p', 'v', 'u', 'r'])(
  'an unknown or malformed /%s link gets the not-found page',
  async segment => {
    for (const id of [randomUUID(), '', 'abc', '%00', 'a/b', 'a'.repeat(500)]) {
      const page = await openPage(`/${segment}/${id}`);
      expect(page.status).toBe(404);
      expect(page.getTexts('h1')).toEqual(['This link leads nowhere']);
    }
  },
);
