import {estimateTextWidth} from '@bambalina/core/text/textWidth';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Text} from 'react-native-svg';
import {useLayout} from '../hooks/useLayout';
import {colors, fonts} from '../styles/theme';

const LETTER_SPACING_EM = -0.04;

interface GhostHeadlineProps {
  text: string;
  /** Lets the next element cover the lower edge of the letters. */
  isTucked?: boolean;
}

/** A decorative word, shrunk to fit and hidden from screen readers. */
export const GhostHeadline = memo(function GhostHeadline({
  text,
  isTucked,
}: GhostHeadlineProps) {
  const {isTablet, contentWidth} = useLayout();
  const fontSize = Math.min(
    isTablet ? 120 : 88,
    contentWidth / estimateTextWidth(text, LETTER_SPACING_EM),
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
          letterSpacing={fontSize * LETTER_SPACING_EM}
          fill={colors.ghost}>
          {text}
        </Text>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: {alignItems: 'center', pointerEvents: 'none'},
});
