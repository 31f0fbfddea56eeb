import type {Shape} from '@bambalina/core/posters/drawing';
import {G, Path} from 'react-native-svg';
import {SvgShapes} from '../../components/poster/SvgShapes';
import {colors, textColors} from '../../styles/theme';
import {CARD_CENTER_X} from './cardGeometry';
import {CardText} from './CardText';

const STAR_PATH =
  'M0-26L7.6-9.5L25.7-7.3L12.4 5L15.9 22.8L0 14L-15.9 22.8L-12.4 5L-25.7-7.3L-7.6-9.5Z';

const PILL: Shape = {
  path: 'M-110-54H110a54 54 0 0 1 0 108H-110a54 54 0 0 1 0-108Z',
  fill: {
    type: 'linear',
    line: {x1: -164, y1: 0, x2: 164, y2: 0},
    stops: [
      {offset: 0, color: colors.gradientStart},
      {offset: 1, color: colors.gradientEnd},
    ],
  },
  stroke: colors.background,
  strokeWidth: 8,
};

export function ScorePill({score, centerY}: {score: number; centerY: number}) {
  const scoreHalfWidth = score < 10 ? 26 : 46;
  return (
    <G transform={`translate(${CARD_CENTER_X} ${centerY})`}>
      <SvgShapes shapes={[PILL]} />
      <Path
        d={STAR_PATH}
        transform={`translate(${-44 - scoreHalfWidth} 0)`}
        fill={textColors.primary}
      />
      <CardText
        text={String(score)}
        variant="display"
        maxFontSize={76}
        x={-8}
        top={-44}
      />
      <CardText
        text="/ 10"
        variant="label"
        maxFontSize={38}
        x={scoreHalfWidth}
        top={-8}
        textAnchor="start"
      />
    </G>
  );
}
