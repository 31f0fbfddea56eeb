import {View} from 'react-native';
import Svg from 'react-native-svg';
import {ART_HEIGHT, ART_SHAPES, ART_WIDTH} from './emptyStateShapes';
import {SvgShapes} from './poster/SvgShapes';

export type EmptyStateArtName = keyof typeof ART_SHAPES;

export function EmptyStateArt({name}: {name: EmptyStateArtName}) {
  return (
    <View aria-hidden>
      <Svg
        width={ART_WIDTH}
        height={ART_HEIGHT}
        viewBox={`0 0 ${ART_WIDTH} ${ART_HEIGHT}`}>
        <SvgShapes shapes={ART_SHAPES[name]} />
      </Svg>
    </View>
  );
}
