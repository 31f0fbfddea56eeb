import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../hooks/useIsOnline';
import {layout} from '../styles/layout';
import {colors, radii, sizes, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function OfflineBanner() {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={[layout.row, styles.banner]}>
      <Icon name="cloud-off-outline" size={16} color="warning" />
      <AppText variant="caption" color="warning" bold>
        {t('common.offline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    marginHorizontal: sizes.gutter,
    marginBottom: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.amberFill,
  },
});
