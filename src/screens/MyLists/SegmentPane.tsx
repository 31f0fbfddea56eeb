import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

/** Between one inactive pane's update and the next, so that no task is long. */
const UPDATE_DELAY_MS = 80;

interface SegmentPaneProps {
  index: number;
  isActive: boolean;
  children: ReactElement;
}

/**
 * Keeps an inactive list off screen with its rows and scroll offset. That list
 * mounts and updates shortly after the active one, so it is ready before its tap.
 */
export function SegmentPane({index, isActive, children}: SegmentPaneProps) {
  const [content, setContent] = useState<ReactElement | null>(null);
  if (isActive && content !== children) {
    setContent(children);
  }
  useEffect(() => {
    const timer = setTimeout(
      () => setContent(children),
      (index + 1) * UPDATE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [children, index]);
  return (
    <View
      aria-hidden={!isActive}
      collapsable={false}
      style={[
        StyleSheet.absoluteFill,
        isActive ? styles.active : styles.inactive,
      ]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  active: {transform: [{translateX: 0}]},
  // With `display: 'none'`, the list would measure its rows as empty.
  inactive: {transform: [{translateX: '-200%'}]},
});
