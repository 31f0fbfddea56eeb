import type {ImageSize} from '@bambalina/core/images/imageUrl';
import sharp from 'sharp';
import {imageErrors} from './errors';

const MAX_PIXEL_COUNT = 50_000_000;
const JPEG_QUALITY = 82;
const TRANSPARENCY_BACKGROUND = '#1B1B24';

const SIGNATURE_BYTE_COUNT = 12;
const HEX_SIGNATURES = {
  jpeg: /^ffd8ff/,
  png: /^89504e470d0a1a0a/,
  webp: /^52494646.{8}57454250/,
};

interface Dimensions {
  width: number;
  height: number;
}

const MAX_DIMENSIONS = {
  poster: {
    list: {width: 480, height: 720},
    full: {width: 1200, height: 1800},
  },
  avatar: {
    list: {width: 320, height: 320},
    full: {width: 800, height: 800},
  },
} satisfies Record<string, Record<ImageSize, Dimensions>>;

export type ImageKind = keyof typeof MAX_DIMENSIONS;

/** Checked first, so that sharp's SVG, TIFF and HEIF decoders never see an upload. */
function hasAcceptedSignature(bytes: Buffer): boolean {
  const signature = bytes.toString('hex', 0, SIGNATURE_BYTE_COUNT);
  return Object.values(HEX_SIGNATURES).some(pattern => pattern.test(signature));
}

function throwCorruptError(cause: unknown): never {
  throw imageErrors.corrupt({cause});
}

function encodeJpeg(bytes: Buffer, maxDimensions: Dimensions): Promise<Buffer> {
  // Some phone cameras write JPEGs that decode with harmless warnings.
  return sharp(bytes, {autoOrient: true, failOn: 'error'})
    .resize({...maxDimensions, fit: 'inside', withoutEnlargement: true})
    .flatten({background: TRANSPARENCY_BACKGROUND})
    .jpeg({quality: JPEG_QUALITY, mozjpeg: true})
    .toBuffer()
    .catch(throwCorruptError);
}

/** Returns upright JPEGs without metadata, or throws a refusal. */
export async function encodeImage(bytes: Buffer, kind: ImageKind) {
  if (!hasAcceptedSignature(bytes)) {
    throw imageErrors.unsupportedFormat();
  }
  const {width, height} = await sharp(bytes, {limitInputPixels: false})
    .metadata()
    .catch(throwCorruptError);
  if (width * height > MAX_PIXEL_COUNT) {
    throw imageErrors.tooManyPixels();
  }
  const fullBytes = await encodeJpeg(bytes, MAX_DIMENSIONS[kind].full);
  const listBytes = await encodeJpeg(fullBytes, MAX_DIMENSIONS[kind].list);
  return {fullBytes, listBytes};
}
