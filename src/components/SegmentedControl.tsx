import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {
  colors,
  durations,
  glass,
  MAX_COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../styles/theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isMotionReduced = useReducedMotion();
  const segmentPercent = 100 / options.length;
  const selectedIndex = options.findIndex(option => option.value === value);
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      <Animated.View
        style={[
          styles.thumbSlot,
          {
            width: `${segmentPercent}%`,
            left: `${selectedIndex * segmentPercent}%`,
            transitionProperty: 'left',
            transitionDuration: isMotionReduced ? 0 : durations.switcher,
          },
        ]}>
        <View style={styles.thumb} />
      </Animated.View>
      {options.map((option, index) => (
        <Touchable
          key={option.label}
          role="tab"
          aria-selected={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={styles.segment}>
          <AppText
            variant="label"
            color={index === selectedIndex ? 'primary' : 'secondary'}
            bold
            centered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {...glass, flexDirection: 'row', borderRadius: radii.pill},
  thumbSlot: {position: 'absolute', top: 0, bottom: 0, padding: 3},
  thumb: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.glassRaised,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
