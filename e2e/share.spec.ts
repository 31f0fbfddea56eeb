import sharp from 'sharp';
import {getButton, signIn} from './support/actions';
import {expect, test} from './support/fixtures';
import {downloadCard} from './support/storyCards';

const STORY_IMAGE = {format: 'png', width: 1080, height: 1920};

function getPreview(page) {
  return page.getByRole('img', {name: /^Story card/});
}

async function uploadGreenPoster(server) {
  const editor = await server.createUser({role: 'editor'});
  const png = await sharp({
    create: {width: 600, height: 900, channels: 3, background: '#00ff00'},
  })
    .png()
    .toBuffer();
  const formData = new FormData();
  formData.append('file', new Blob([png]), 'poster.png');
  return (await editor.post('/editor/images', formData)).body.imageId;
}

for (const deviceScaleFactor of [1, 2.625, 3]) {
  test.describe(`at pixel ratio ${deviceScaleFactor}`, () => {
    test.use({deviceScaleFactor});

    test('a guest saves a 1080×1920 PNG whose QR code holds the link to the show', async ({
      page,
      server,
    }) => {
      const {id} = await server.createProduction();
      await page.goto(`/Production/${id}`);
      await getButton(page, 'Share').click();

      expect(await downloadCard(page)).toMatchObject({
        ...STORY_IMAGE,
        link: `${server.previewUrl}/p/${id}`,
      });
    });
  });
}

test('the card’s QR code opens the show’s web page', async ({page, server}) => {
  const {id} = await server.createProduction({title: 'Hamlet'});
  await page.goto(`/ShareProduction/${id}`);
  const {link = ''} = await downloadCard(page);

  await page.goto(link);

  await expect(page.getByRole('heading', {name: 'Hamlet'})).toBeVisible();
  await expect(page.getByRole('link', {name: 'Open in the app'})).toBeVisible();
});

test('the card has the title, version, venue and the user’s score', async ({
  page,
  server,
}) => {
  const user = await server.createUser();
  const {id} = await server.createProduction({
    title: 'Hamlet',
    versionLabel: '2026 revival',
    venue: await server.createVenue({name: 'Halcyon Theatre'}),
  });
  await user.put(`/log/${id}`, {score: 9});
  await signIn(page, server, user, `/ShareProduction/${id}`);

  await expect(getPreview(page)).toHaveAccessibleName(
    'Story card: Hamlet, 2026 revival, Halcyon Theatre, 9 out of 10',
  );
  await expect(getPreview(page)).toContainText('9/ 10');
});

test('the card is captured only once its uploaded poster has loaded', async ({
  page,
  server,
}) => {
  const {id} = await server.createProduction({
    posterImageId: await uploadGreenPoster(server),
  });
  let releaseImage;
  const imageReleased = new Promise(resolve => (releaseImage = resolve));
  await page.route('**/images/*', route =>
    imageReleased.then(() => route.continue()),
  );
  await page.goto(`/ShareProduction/${id}`, {waitUntil: 'domcontentloaded'});
  await expect(getButton(page, 'Save image')).toBeDisabled();

  releaseImage();

  const {red, green} = (await downloadCard(page)).getPixel(540, 700);
  expect(green - red).toBeGreaterThan(240);
});

test('a poster that fails to load is replaced by a drawn one', async ({
  page,
  server,
}) => {
  const {id} = await server.createProduction({
    genres: ['opera'],
    posterImageId: await uploadGreenPoster(server),
  });
  await page.route('**/images/*', route => route.abort());
  await page.goto(`/ShareProduction/${id}`);

  await expect(getPreview(page)).toContainText('OPERA');
  await expect(getButton(page, 'Save image')).toBeEnabled();
});

test('the Top 5 card is shared with the link to the profile', async ({
  page,
  server,
}) => {
  const user = await server.createUser();
  const {id} = await server.createProduction();
  await user.put(`/log/${id}`, {});
  await user.put('/me/top-five', {productionIds: [id]});
  await signIn(page, server, user, '/ShareTopFive');

  expect(await downloadCard(page, 'Share to stories')).toMatchObject({
    ...STORY_IMAGE,
    link: `${server.previewUrl}/u/${user.id}`,
  });
});
