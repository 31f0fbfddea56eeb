import type {Agreement} from '@bambalina/core/social/agreement';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {layout} from '../../styles/layout';
import {colors, radii, spacing} from '../../styles/theme';

export function AgreementCard({sharedCount, agreementPercent}: Agreement) {
  const {t} = useTranslation();
  if (agreementPercent === null) {
    return (
      <AppText variant="caption" color="muted" centered>
        {t('profile.agreement.none')}
      </AppText>
    );
  }
  return (
    <View accessible style={layout.card}>
      <AppText variant="heading">
        {t('profile.agreement.percent', {percent: agreementPercent})}
      </AppText>
      <AppText variant="caption" color="secondary">
        {t('profile.agreement.sharedCount', {count: sharedCount})}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, {width: `${agreementPercent}%`}]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.glassRaised,
  },
  bar: {height: 6, borderRadius: radii.pill, backgroundColor: colors.mint},
});
