import {layout} from '../styles/layout';
import {MAX_COMPACT_FONT_SCALE} from '../styles/theme';
import {AppText} from './AppText';

/** Repeats in the header a heading that has scrolled out of view. */
export function ScrolledTitle({title}: {title: string}) {
  return (
    <AppText
      aria-hidden
      variant="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={layout.shrink}>
      {title}
    </AppText>
  );
}
