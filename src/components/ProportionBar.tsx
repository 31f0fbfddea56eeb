import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../styles/theme';

interface ProportionBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
}

export function ProportionBar({fraction, color}: ProportionBarProps) {
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.track,
          {width: `${fraction * 100}%`, backgroundColor: color},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.glassRaised,
  },
});
