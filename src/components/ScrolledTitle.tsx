import {layout} from '../styles/layout';
import {AppText} from './AppText';

/** Repeats in the header a heading that has scrolled out of view. */
export function ScrolledTitle({title}: {title: string}) {
  return (
    <AppText
      aria-hidden
      variant="heading"
      numberOfLines={1}
      style={layout.shrink}>
      {title}
    </AppText>
  );
}
