import type {Card} from '@bambalina/core/catalogue/production';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../hooks/useFormatter';
import {useAppNavigation} from '../navigation/routes';
import {layout} from '../styles/layout';
import {spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Poster} from './poster/Poster';
import {Touchable} from './Touchable';

interface ProductionCardProps {
  production: Card;
  width: number;
  /** The venue, the version label or both: whatever tells the cards apart. */
  subtitle: string;
  dateCaption: string;
}

/** A cell of a poster grid or rail. It opens the production. */
export const ProductionCard = memo(function ProductionCard({
  production,
  width,
  subtitle,
  dateCaption,
}: ProductionCardProps) {
  const {t} = useTranslation();
  const {formatAverage} = useFormatter();
  const navigation = useAppNavigation();
  const {id, title, averageRating, ratingCount} = production;
  return (
    <Touchable
      onPress={() => navigation.push('Production', {productionId: id})}
      style={[styles.card, {width}]}>
      <Poster production={production} width={width} />
      <AppText variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="secondary" numberOfLines={2}>
        {subtitle}
      </AppText>
      <View style={[layout.row, styles.rating]}>
        <Icon
          name="star"
          size={15}
          color={averageRating === null ? 'muted' : 'score'}
        />
        <AppText variant="caption" color="muted" style={layout.shrink}>
          <AppText variant="caption" bold>
            {formatAverage(averageRating)}
          </AppText>
          {` · ${t('common.ratingCount', {count: ratingCount})}`}
        </AppText>
      </View>
      <AppText variant="caption" color="link">
        {dateCaption}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {gap: 1},
  title: {marginTop: 6},
  rating: {gap: spacing.xs},
});
