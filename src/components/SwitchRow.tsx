import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {colors, radii, sizes} from '../styles/theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
}: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={[layout.row, styles.row]}>
      <View style={styles.texts}>
        <AppText bold>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget},
  texts: {flexGrow: 1, flexShrink: 1},
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.gradientStart},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
});
