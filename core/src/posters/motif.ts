import type {Shape} from './drawing';
import type {Palette} from './palettes';

export interface Motif {
  lettering: 'block' | 'lyric' | 'classic';
  /** `middle` centres the title in its box; `start` sets it at the top left. */
  textAnchor: 'start' | 'middle';
  /** The box is centred horizontally. */
  title: {top: number; width: number; height: number; color: keyof Palette};
  genre: {baseline: number; color: keyof Palette};
  /** `variant` is a non-negative integer that varies the ornaments. */
  drawShapes(palette: Palette, variant: number): Shape[];
}
