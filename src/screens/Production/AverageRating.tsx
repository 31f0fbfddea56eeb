import type {Card} from '@bambalina/core/catalogue/production';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useFormatter} from '../../hooks/useFormatter';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

export function AverageRating({production}: {production: Card}) {
  const {t} = useTranslation();
  const {formatAverage} = useFormatter();
  return (
    <View style={[layout.row, styles.container]}>
      <Icon name="star" size={16} color="score" />
      <AppText variant="label" color="secondary">
        <AppText variant="label" bold>
          {formatAverage(production.averageRating)}
        </AppText>{' '}
        ({t('common.ratingCount', {count: production.ratingCount})})
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
});
