import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface SegmentPaneProps {
  isActive: boolean;
  children: ReactNode;
}

const PaneContent = memo(
  function PaneContent({isActive, children}: SegmentPaneProps) {
    return isActive ? children : null;
  },
  (_previousProps, nextProps) => !nextProps.isActive,
);

/**
 * Mounts its list when it first becomes active. After that an inactive list is
 * hidden and ignores new props, so it keeps its rows and its scroll offset.
 */
export function SegmentPane({isActive, children}: SegmentPaneProps) {
  return (
    <View
      aria-hidden={!isActive}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isActive && styles.inactive]}>
      <PaneContent isActive={isActive}>{children}</PaneContent>
    </View>
  );
}

const styles = StyleSheet.create({
  // With `display: 'none'`, the list would measure its rows as empty.
  inactive: {opacity: 0, pointerEvents: 'none', zIndex: -1},
});
