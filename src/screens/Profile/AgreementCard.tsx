import type {Agreement} from '@bambalina/core/social/agreement';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProportionBar} from '../../components/ProportionBar';
import {layout} from '../../styles/layout';
import {colors, spacing} from '../../styles/theme';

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
      <AppText variant="caption" color="secondary" style={styles.caption}>
        {t('profile.agreement.sharedCount', {count: sharedCount})}
      </AppText>
      <ProportionBar fraction={agreementPercent / 100} color={colors.mint} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {marginBottom: spacing.sm},
});
