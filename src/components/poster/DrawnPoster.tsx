import type {PosterSeed} from '@bambalina/core/posters/design';
import {
  POSTER_HEIGHT,
  POSTER_WIDTH,
  type TextLine,
} from '@bambalina/core/posters/drawing';
import {drawPoster} from '@bambalina/core/posters/drawPoster';
import Svg, {G, Text} from 'react-native-svg';
import {useServices} from '../../hooks/useServices';
import {fonts} from '../../styles/theme';
import {SvgShapes} from './SvgShapes';

interface DrawnPosterProps {
  seed: PosterSeed;
  hasGenreLine: boolean;
}

function PosterText({line: {text, fontFace, ...textProps}}: {line: TextLine}) {
  return (
    <Text fontFamily={fonts[fontFace]} {...textProps}>
      {text}
    </Text>
  );
}

/** Fills its parent with the generated poster. */
export function DrawnPoster({seed, hasGenreLine}: DrawnPosterProps) {
  const {language} = useServices();
  const {shapes, transform, titleLines, genreLine} = drawPoster(seed, language);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${POSTER_WIDTH} ${POSTER_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice">
      <G transform={transform}>
        <SvgShapes shapes={shapes} />
      </G>
      {titleLines.map((line, index) => (
        <PosterText key={index} line={line} />
      ))}
      {hasGenreLine && genreLine && <PosterText line={genreLine} />}
    </Svg>
  );
}
