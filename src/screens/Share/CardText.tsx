import {fitText, getBaselineOffset} from '@bambalina/core/text/fitText';
import {Text} from 'react-native-svg';
import {fonts, textColors} from '../../styles/theme';
import {CARD_CENTER_X, CARD_CONTENT_WIDTH} from './cardGeometry';

const MIN_FONT_SIZE = 24;
const LINE_HEIGHT = 1.15;

const VARIANTS = {
  display: {
    fontFamily: fonts.extraBold,
    letterSpacing: -0.025,
    color: textColors.primary,
  },
  label: {
    fontFamily: fonts.semiBold,
    letterSpacing: 0,
    color: textColors.primary,
  },
  caption: {
    fontFamily: fonts.regular,
    letterSpacing: 0,
    color: textColors.secondary,
  },
};

interface CardTextProps {
  text: string;
  variant: keyof typeof VARIANTS;
  maxFontSize: number;
  top: number;
  /** The position of `textAnchor`. */
  x?: number;
  textAnchor?: 'start' | 'middle' | 'end';
  width?: number;
  /** Defaults to one line at `maxFontSize`. */
  height?: number;
  color?: string;
}

/** SVG text that wraps and shrinks to fit its box, centred vertically in it. */
export function CardText({
  text,
  variant,
  maxFontSize,
  top,
  x = CARD_CENTER_X,
  textAnchor = 'middle',
  width = CARD_CONTENT_WIDTH,
  height = Math.ceil(maxFontSize * LINE_HEIGHT),
  color = VARIANTS[variant].color,
}: CardTextProps) {
  const {fontFamily, letterSpacing} = VARIANTS[variant];
  const {lines, fontSize} = fitText(text, {
    width,
    height,
    maxFontSize,
    letterSpacing,
    minFontSize: MIN_FONT_SIZE,
    lineHeight: LINE_HEIGHT,
    maxLines: 4,
  });
  const leading = fontSize * LINE_HEIGHT;
  const firstBaseline =
    top +
    (height - lines.length * leading) / 2 +
    getBaselineOffset(fontSize, leading);
  return lines.map((line, index) => (
    <Text
      key={index}
      x={x}
      y={firstBaseline + index * leading}
      textAnchor={textAnchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      letterSpacing={letterSpacing * fontSize}
      fill={color}>
      {line}
    </Text>
  ));
}
