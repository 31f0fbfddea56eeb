import jsQR from 'jsqr';
import sharp from 'sharp';
import {getButton} from './actions';

/** Presses a button of the share screen and decodes the image that it downloads. */
export async function downloadCard(page, buttonName = 'Save image') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  const image = sharp(await download.path());
  const {format, width, height} = await image.metadata();
  const pixels = new Uint8ClampedArray(
    await image.ensureAlpha().raw().toBuffer(),
  );
  return {
    format,
    width,
    height,
    link: jsQR(pixels, width, height)?.data,
    getPixel(x, y) {
      const [red, green, blue] = pixels.subarray((y * width + x) * 4);
      return {red, green, blue};
    },
  };
}
