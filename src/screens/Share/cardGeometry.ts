import {PixelRatio, type ViewStyle} from 'react-native';

/** Every length on a card is in pixels of the captured image. */
export const CARD_SIZE = {width: 1080, height: 1920};
export const CARD_CENTER_X = CARD_SIZE.width / 2;
export const CARD_CONTENT_WIDTH = 940;
/** Story apps draw their own controls over this much of the top and bottom. */
export const CARD_SAFE_INSET = 250;

/** One card pixel is one physical pixel, so the bitmap is CARD_SIZE on any phone. */
export function toPoints(pixels: number): number {
  return pixels / PixelRatio.get();
}

export function getPositionStyle(x: number, y: number): ViewStyle {
  return {position: 'absolute', left: toPoints(x), top: toPoints(y)};
}

/** Returns the centre of one of `count` columns, centred on the card as a group. */
export function getColumnCenterX(
  index: number,
  count: number,
  columnWidth: number,
): number {
  return CARD_CENTER_X + (index - (count - 1) / 2) * columnWidth;
}
