import {PixelRatio, Platform} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import type {CardCapture} from '../Device';

export const cardCapture: CardCapture = {
  async capturePng(view, {width, height}) {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const pathOrUri = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      width: width / scale,
      height: height / scale,
    });
    return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
  },
};
