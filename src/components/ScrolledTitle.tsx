import {HeaderTitle} from './HeaderTitle';

/** Repeats in the header a heading that has scrolled out of view. */
export function ScrolledTitle({title}: {title: string}) {
  return <HeaderTitle aria-hidden>{title}</HeaderTitle>;
}
