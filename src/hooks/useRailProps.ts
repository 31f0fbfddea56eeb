import {useLayout} from './useLayout';

/** Props for a horizontal list that starts at the column and scrolls to the screen's edges. */
export function useRailProps(gap: number) {
  const {columnPadding} = useLayout();
  return {
    horizontal: true,
    showsHorizontalScrollIndicator: false,
    style: {marginHorizontal: -columnPadding},
    contentContainerStyle: {gap, paddingHorizontal: columnPadding},
  };
}
