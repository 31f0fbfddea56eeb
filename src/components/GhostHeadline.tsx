import {StyleSheet, View} from 'react-native';
import Svg, {Text} from 'react-native-svg';
import {useLayout} from '../hooks/useLayout';
import {colors, fonts} from '../styles/theme';

// A cautious mean advance of Inter ExtraBold, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.6;

interface GhostHeadlineProps {
  text: string;
  /** Lets the next element cover the lower edge of the letters. */
  isTucked?: boolean;
}

/** A decorative word, shrunk to fit and hidden from screen readers. */
export function GhostHeadline({text, isTucked}: GhostHeadlineProps) {
  const {isTablet, contentWidth} = useLayout();
  const fontSize = Math.min(
    isTablet ? 120 : 88,
    contentWidth / (text.length * CHARACTER_WIDTH_RATIO),
  );
  return (
    <View
      aria-hidden
      style={[styles.container, isTucked && {marginBottom: fontSize * -0.36}]}>
      <Svg width={contentWidth} height={fontSize * 1.1}>
        <Text
          x={contentWidth / 2}
          y={fontSize * 0.86}
          textAnchor="middle"
          fontFamily={fonts.extraBold}
          fontSize={fontSize}
          letterSpacing={fontSize * -0.04}
          fill={colors.ghost}>
          {text}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', pointerEvents: 'none'},
});
