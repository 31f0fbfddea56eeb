import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {sizes, spacing} from '../styles/theme';

export function useLayout() {
  const {width, height} = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const safeWidth = width - insets.left - insets.right;
  return {
    isTablet: Math.min(width, height) >= sizes.tabletMinSide,
    isLandscape: width > height,
    /** The width between the gutters. */
    contentWidth: safeWidth - 2 * sizes.gutter,
    /** Side padding that centres a single column on a tablet. */
    columnPadding:
      sizes.gutter + Math.max(0, (safeWidth - sizes.columnMaxWidth) / 2),
    /** Bottom padding for scrolling content on a pushed screen. */
    bottomPadding: insets.bottom + spacing.lg,
    /** Bottom padding for scrolling content under the tab bar. */
    tabBottomPadding: insets.bottom + sizes.tabBarClearance,
  };
}
