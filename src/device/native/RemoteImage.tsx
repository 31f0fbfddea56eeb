import FastImage, {type FastImageProps} from '@d11/react-native-fast-image';
import type {RemoteImageProps} from '../Device';

export function RemoteImage({uri, style, onLoad, onError}: RemoteImageProps) {
  return (
    <FastImage
      source={{uri}}
      resizeMode="cover"
      style={style as FastImageProps['style']}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
