import type {Gradient} from '@bambalina/core/posters/drawing';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import Svg from 'react-native-svg';
import {SvgShapes} from './poster/SvgShapes';

const UNIT_SQUARE = 'M0 0H1V1H0Z';
const LINES = {
  horizontal: {x1: 0, y1: 0, x2: 1, y2: 0},
  vertical: {x1: 0, y1: 0, x2: 0, y2: 1},
};

interface GradientFillProps {
  direction: keyof typeof LINES;
  stops: Gradient['stops'];
  style?: ViewStyle;
}

/** A background layer that fills its parent. */
export function GradientFill({direction, stops, style}: GradientFillProps) {
  const fill = {type: 'linear', line: LINES[direction], stops} as const;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <SvgShapes shapes={[{path: UNIT_SQUARE, fill}]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {overflow: 'hidden', pointerEvents: 'none'},
});
