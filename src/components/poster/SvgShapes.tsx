import type {Gradient, Shape} from '@bambalina/core/posters/drawing';
import {IDENTITY} from '@bambalina/core/posters/geometry';
import {useId} from 'react';
import {
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

function SvgGradient({id, gradient}: {id: string; gradient: Gradient}) {
  const stops = gradient.stops.map(({offset, color, opacity = 1}, index) => (
    <Stop key={index} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
  return gradient.type === 'linear' ? (
    <LinearGradient id={id} gradientUnits="userSpaceOnUse" {...gradient.line}>
      {stops}
    </LinearGradient>
  ) : (
    <RadialGradient id={id} gradientUnits="userSpaceOnUse" {...gradient.circle}>
      {stops}
    </RadialGradient>
  );
}

/**
 * Paths are keyed by index, so a recycled row reuses their native views. Every
 * attribute is set explicitly, so none carries over from the previous shape.
 */
export function SvgShapes({shapes}: {shapes: Shape[]}) {
  const idPrefix = useId();
  return (
    <>
      <Defs>
        {shapes.map(
          ({fill}, index) =>
            typeof fill === 'object' && (
              <SvgGradient key={index} id={idPrefix + index} gradient={fill} />
            ),
        )}
      </Defs>
      {shapes.map(({fill = 'none', ...shape}, index) => (
        <Path
          key={index}
          d={shape.path}
          fill={typeof fill === 'string' ? fill : `url(#${idPrefix + index})`}
          fillOpacity={shape.fillOpacity ?? 1}
          stroke={shape.stroke ?? 'none'}
          strokeWidth={shape.strokeWidth ?? 0}
          strokeLinecap="round"
          strokeLinejoin="round"
          transform={shape.transform ?? IDENTITY}
        />
      ))}
    </>
  );
}
