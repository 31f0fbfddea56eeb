import {StyleSheet, View} from 'react-native';
import {glass, radii, spacing} from '../styles/theme';
import {Icon} from './Icon';

export function PasskeyBadge() {
  return (
    <View style={styles.badge}>
      <Icon name="fingerprint" size={64} color="link" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...glass,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 112,
    height: 112,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
