import {PixelRatio, type View} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import {setPlatform} from '../../../test/support/setPlatform';
import {cardCapture} from './cardCapture';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const VIEW = {} as View;
const CARD_SIZE = {width: 1080, height: 1920};

test.each([
  ['ios', 3, {width: 360, height: 640}],
  ['ios', 2, {width: 540, height: 960}],
  ['android', 2.625, {width: 1080, height: 1920}],
])(
  'on %s at pixel ratio %d, the requested size is %j',
  async (os, pixelRatio, expectedSize) => {
    setPlatform(os);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    jest.mocked(captureRef).mockResolvedValue('/tmp/card.png');

    await cardCapture.capturePng(VIEW, CARD_SIZE);

    expect(captureRef).toHaveBeenCalledWith(
      VIEW,
      expect.objectContaining(expectedSize),
    );
  },
);

test.each(['/tmp/card.png', 'file:///tmp/card.png'])(
  'the result %s resolves to a file URI',
  async result => {
    jest.mocked(captureRef).mockResolvedValue(result);

    expect(await cardCapture.capturePng(VIEW, CARD_SIZE)).toBe(
      'file:///tmp/card.png',
    );
  },
);

test('a failed capture rejects', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('No view found'));

  await expect(cardCapture.capturePng(VIEW, CARD_SIZE)).rejects.toThrow(
    'No view found',
  );
});
