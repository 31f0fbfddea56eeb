import {estimateTextWidth} from '@bambalina/core/text/textWidth';
import {html, type Markup} from './html';

const FONT_SIZE = 100;

/** An SVG, because its view box shrinks a long text to fit without a script. */
export function renderGhostHeadline(text: string): Markup {
  const width = Math.ceil(estimateTextWidth(text, 0) * FONT_SIZE);
  return html`
    <svg
      class="ghost"
      viewBox="0 -95 ${width} 120"
      preserveAspectRatio="xMidYMax"
      aria-hidden="true">
      <text x="50%" font-size="${FONT_SIZE}">${text}</text>
    </svg>
  `;
}
