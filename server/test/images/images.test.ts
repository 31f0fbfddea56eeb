import {DAY_MS} from '@bambalina/core/time/durations';
import sharp from 'sharp';
import {beforeEach, describe, expect, test} from 'vitest';
import {deleteAbandonedImages} from '../../src/images/unusedImages';
import {
  createImageUpload,
  createSolidImage,
  setAvatar,
} from '../support/images';
import {setUpTestServer} from '../support/setUpTestServer';

const server = setUpTestServer();
let editor;

beforeEach(async () => {
  editor = await server.createUser({role: 'editor'});
});

function uploadAvatar(bytes) {
  return editor.put('/me/avatar', createImageUpload(bytes));
}

async function uploadPoster(image = createSolidImage().png(), user = editor) {
  return user.post('/editor/images', createImageUpload(await image.toBuffer()));
}

async function getImageMetadata(path) {
  return sharp((await server.guest.get(path)).bytes).metadata();
}

async function getStatus(path) {
  return (await server.guest.get(path)).status;
}

describe('an upload', () => {
  test('of a sideways photo with GPS data comes back upright without it', async () => {
    const photo = await createSolidImage({width: 120, height: 80})
      .withExif({IFD3: {GPSLatitudeRef: 'S', GPSLatitude: '34/1 36/1 0/1'}})
      .withMetadata({orientation: 6})
      .jpeg()
      .toBuffer();
    const {body} = await uploadAvatar(photo);
    const {width, height, exif} = await getImageMetadata(body.avatarUrl);
    expect({width, height, exif}).toEqual({
      width: 80,
      height: 120,
      exif: undefined,
    });
  });

  test.each(['jpeg', 'png', 'webp'])('in %s is accepted', async format => {
    expect(
      (await uploadPoster(createSolidImage().toFormat(format))).status,
    ).toBe(200);
  });

  test.each([
    ['text', 'Not a photo'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['no content', ''],
  ])('of %s named .jpg is refused', async (_kind, content) => {
    expect(await uploadAvatar(content)).toMatchObject({
      status: 415,
      body: {message: 'That file isn’t a JPEG, PNG or WebP image.'},
    });
  });

  test('of a truncated image is refused', async () => {
    const bytes = await createSolidImage().png().toBuffer();
    expect(await uploadAvatar(bytes.subarray(0, 100))).toMatchObject({
      status: 400,
      body: {code: 'corrupt_image'},
    });
  });

  test.each([1, 2_000_000])(
    'that exceeds 10 MB by %i bytes is refused',
    async excess => {
      expect(
        await uploadAvatar(Buffer.alloc(10 * 1024 * 1024 + excess)),
      ).toMatchObject({
        status: 413,
        body: {message: 'The file is larger than 10 MB.'},
      });
    },
  );

  test('over 50 megapixels is refused', async () => {
    const image = createSolidImage({width: 10_000, height: 5001}).jpeg({
      optimiseCoding: false,
    });
    expect(await uploadPoster(image)).toMatchObject({
      status: 413,
      body: {message: 'The image is larger than 50 megapixels.'},
    });
  });

  test('without a file is refused', async () => {
    const formData = new FormData();
    formData.append('caption', 'No file');
    expect((await editor.put('/me/avatar', formData)).status).toBe(400);
  });
});

describe('a poster', () => {
  test('is served in list and full sizes', async () => {
    const {body} = await uploadPoster(
      createSolidImage({width: 1400, height: 2100}).jpeg(),
    );
    expect(await getImageMetadata(`${body.imageUrl}?size=list`)).toMatchObject({
      width: 480,
      height: 720,
    });
    expect(await getImageMetadata(`${body.imageUrl}?size=full`)).toMatchObject({
      width: 1200,
      height: 1800,
    });
  });

  test('is immutable and can be embedded by other origins', async () => {
    const {body} = await uploadPoster();
    const {headers} = await server.guest.get(body.imageUrl);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': expect.stringContaining('immutable'),
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  test('is refused from a user who is not an editor', async () => {
    const user = await server.createUser();
    expect((await uploadPoster(createSolidImage().png(), user)).status).toBe(
      403,
    );
  });

  test.each([
    {state: 'new and unused', ageMs: DAY_MS - 1, isUsed: false, status: 200},
    {state: 'a day old and used', ageMs: DAY_MS, isUsed: true, status: 200},
    {state: 'a day old and unused', ageMs: DAY_MS, isUsed: false, status: 404},
  ])(
    'that is $state answers $status after the clean-up',
    async ({ageMs, isUsed, status}) => {
      const {body} = await uploadPoster();
      await server.createProduction({
        posterImageId: isUsed ? body.imageId : null,
      });
      server.clock.advance(ageMs);
      await deleteAbandonedImages(server.context);
      expect(await getStatus(body.imageUrl)).toBe(status);
    },
  );
});

describe('an avatar', () => {
  test('is deleted when it is replaced', async () => {
    const {body} = await setAvatar(editor, 'red');
    await setAvatar(editor, 'blue');
    expect(await getStatus(body.avatarUrl)).toBe(404);
  });

  test('is kept when the same image replaces it', async () => {
    const {body} = await setAvatar(editor);
    await setAvatar(editor);
    expect(await getStatus(body.avatarUrl)).toBe(200);
  });

  test('is deleted when it is removed', async () => {
    const {body} = await setAvatar(editor);
    expect((await editor.delete('/me/avatar')).body.avatarUrl).toBeNull();
    expect(await getStatus(body.avatarUrl)).toBe(404);
  });

  test('is kept while another user has the same image', async () => {
    await setAvatar(editor);
    const {body} = await setAvatar(await server.createUser());
    await editor.delete('/me/avatar');
    expect(await getStatus(body.avatarUrl)).toBe(200);
  });
});
