import {usePanGesture} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {durations} from '../../styles/theme';
import {moveItem} from './moveItem';

// Below a scroll view's own threshold, so that the handle wins the gesture.
const ACTIVATION_DISTANCE = 4;
const TIMING = {duration: durations.fade};

export interface RowDragOptions {
  index: number;
  rowCount: number;
  slotHeight: number;
  /** The order on screen. It changes during a drag, and `onMove` commits it. */
  orderedIds: SharedValue<string[]>;
  onMove: (toIndex: number) => void;
}

/** Returns the gesture for a row's handle, and the style that positions the row. */
export function useRowDrag(
  id: string,
  {index, rowCount, slotHeight, orderedIds, onMove}: RowDragOptions,
) {
  const dragY = useSharedValue<number | null>(null);

  const gesture = usePanGesture({
    minDistance: ACTIVATION_DISTANCE,
    onUpdate: ({translationY}) => {
      'worklet';
      const y = clamp(
        index * slotHeight + translationY,
        0,
        (rowCount - 1) * slotHeight,
      );
      const toIndex = Math.round(y / slotHeight);
      dragY.set(y);
      if (orderedIds.get()[toIndex] !== id) {
        orderedIds.set(moveItem(orderedIds.get(), id, toIndex));
      }
    },
    onDeactivate: () => {
      'worklet';
      dragY.set(null);
      scheduleOnRN(onMove, orderedIds.get().indexOf(id));
    },
  });

  const animatedStyle = useAnimatedStyle(() => {
    // A new row renders once before its id reaches orderedIds.
    const ids = orderedIds.get();
    const slotY = (ids.includes(id) ? ids.indexOf(id) : index) * slotHeight;
    return {
      zIndex: dragY.get() === null ? 0 : 1,
      transform: [{translateY: dragY.get() ?? withTiming(slotY, TIMING)}],
    };
  });

  return {gesture, animatedStyle};
}
