import type {PosterSeed} from '@bambalina/core/posters/design';
import {
  POSTER_HEIGHT,
  POSTER_WIDTH,
  type Gradient,
  type Shape,
} from '@bambalina/core/posters/drawing';
import {drawPoster} from '@bambalina/core/posters/drawPoster';
import {IDENTITY} from '@bambalina/core/posters/geometry';
import type {Language} from '@bambalina/core/text/language';
import {html, type Markup} from '../html';
import {renderTextOutline} from './textOutline';

function renderGradient(gradient: Gradient, id: string): Markup {
  const stops = gradient.stops.map(
    ({offset, color, opacity = 1}) => html`
      <stop
        offset="${offset}"
        stop-color="${color}"
        stop-opacity="${opacity}" />
    `,
  );
  if (gradient.type === 'radial') {
    const {cx, cy, r} = gradient.circle;
    return html`
      <radialGradient
        id="${id}"
        gradientUnits="userSpaceOnUse"
        cx="${cx}"
        cy="${cy}"
        r="${r}">
        ${stops}
      </radialGradient>
    `;
  }
  const {x1, y1, x2, y2} = gradient.line;
  return html`
    <linearGradient
      id="${id}"
      gradientUnits="userSpaceOnUse"
      x1="${x1}"
      y1="${y1}"
      x2="${x2}"
      y2="${y2}">
      ${stops}
    </linearGradient>
  `;
}

function renderShape({fill = 'none', ...shape}: Shape, index: number): Markup {
  const gradientId = `gradient${index}`;
  const hasGradient = typeof fill === 'object';
  return html`
    ${hasGradient && renderGradient(fill, gradientId)}
    <path
      d="${shape.path}"
      fill="${hasGradient ? `url(#${gradientId})` : fill}"
      fill-opacity="${shape.fillOpacity ?? 1}"
      stroke="${shape.stroke ?? 'none'}"
      stroke-width="${shape.strokeWidth ?? 0}"
      stroke-linecap="round"
      stroke-linejoin="round"
      transform="matrix(${(shape.transform ?? IDENTITY).join(' ')})" />
  `;
}

export function renderPosterSvg(seed: PosterSeed, language: Language): Markup {
  const {shapes, transform, titleLines, genreLine} = drawPoster(seed, language);
  return html`
    <svg
      xmlns="http://www.w3.org/2000/svg"
      viewBox="0 0 ${POSTER_WIDTH} ${POSTER_HEIGHT}">
      <g transform="matrix(${transform.join(' ')})">
        ${shapes.map(renderShape)}
      </g>
      ${titleLines.map(renderTextOutline)}
      ${genreLine && renderTextOutline(genreLine)}
    </svg>
  `;
}
