import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {colors, radii, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** One person's score. Draws nothing for an unscored entry. */
export function ScoreBadge({score}: {score: number | null}) {
  const {t} = useTranslation();
  if (score === null) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.score', {score})}
      style={[layout.row, styles.badge]}>
      <Icon name="star" size={15} color="score" />
      <AppText color="score" bold>
        {score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: 3,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.amberFill,
  },
});
