import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useLayout} from '../../hooks/useLayout';
import {layout} from '../../styles/layout';
import {colors, durations, radii, sizes, spacing} from '../../styles/theme';

const ACTIVATION_DISTANCE = 12;
const REMOVAL_DISTANCE = 110;
/** A flick counts as the distance that it would travel in this time. */
const PROJECTION_SECONDS = 0.05;
const TIMING = {duration: durations.fade};

interface SwipeToRemoveProps {
  onRemove: () => Promise<void>;
  /** The row must ignore presses while `isSwiping`. */
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeToRemove({onRemove, children}: SwipeToRemoveProps) {
  const {t} = useTranslation();
  const {contentWidth} = useLayout();
  const translateX = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);

  async function finishSwipe(shouldRemove: boolean) {
    if (shouldRemove) {
      await onRemove();
      // The list recycles this row for another production.
      translateX.set(0);
    }
    setIsSwiping(false);
  }

  const pan = usePanGesture({
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: ({translationX}) => {
      'worklet';
      translateX.set(Math.min(translationX, 0));
    },
    onDeactivate: ({translationX, velocityX, canceled}) => {
      'worklet';
      const distance = -(translationX + velocityX * PROJECTION_SECONDS);
      const shouldRemove = !canceled && distance >= REMOVAL_DISTANCE;
      translateX.set(
        withTiming(shouldRemove ? -contentWidth : 0, TIMING, isFinished => {
          if (isFinished) {
            scheduleOnRN(finishSwipe, shouldRemove);
          }
        }),
      );
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateX: translateX.get()}],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={styles.clip}>
        <Animated.View style={animatedStyle}>
          {children(isSwiping)}
          <View aria-hidden style={[layout.row, styles.label]}>
            <Icon name="bookmark-remove-outline" color="inverse" />
            <AppText variant="label" color="inverse" bold>
              {t('lists.watchlist.remove')}
            </AppText>
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
  label: {
    position: 'absolute',
    top: sizes.cardGap / 2,
    bottom: sizes.cardGap / 2,
    left: '100%',
    width: '100%',
    marginLeft: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.rose,
  },
});
