import {StyleSheet, View} from 'react-native';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

const ICONS = {
  link: 'eye-outline',
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface ImportStatusProps {
  color: keyof typeof ICONS;
  title: string;
  message?: string;
}

export function ImportStatus({color, title, message}: ImportStatusProps) {
  return (
    <View role="status" aria-live="polite" style={styles.status}>
      <View style={layout.row}>
        <Icon name={ICONS[color]} size={24} color={color} />
        <AppText role="heading" variant="section" style={layout.shrink}>
          {title}
        </AppText>
      </View>
      {message !== undefined && <AppText color="secondary">{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({status: {gap: spacing.xs}});
