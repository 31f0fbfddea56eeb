import {GENRE_LABELS} from '@bambalina/core/catalogue/genres';
import {MARKET_NAMES} from '@bambalina/core/catalogue/markets';
import type {
  Card,
  ProductionDetail,
} from '@bambalina/core/catalogue/production';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {GhostHeadline} from '../../components/GhostHeadline';
import {Poster} from '../../components/poster/Poster';
import {useFormatter} from '../../hooks/useFormatter';
import {useServices} from '../../hooks/useServices';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {AverageRating} from './AverageRating';
import {ScoreHistogram} from './ScoreHistogram';

const POSTER_WIDTH = 160;

interface ProductionHeroProps {
  production: Card;
  detail: ProductionDetail | undefined;
}

export function ProductionHero({production, detail}: ProductionHeroProps) {
  const {t} = useTranslation();
  const {language} = useServices();
  const {formatRuntime} = useFormatter();
  const navigation = useAppNavigation();
  const {title, versionLabel, runtimeMin, status, venue} = production;
  const genres = production.genres.map(genre => GENRE_LABELS[genre][language]);
  const workTitle = detail?.work.title ?? title;
  const facts = [
    genres.join(', '),
    runtimeMin && formatRuntime(runtimeMin),
    status !== 'running' && t(`common.status.${status}`),
  ].filter(Boolean);
  return (
    <View style={styles.hero}>
      <GhostHeadline text={genres[0] ?? MARKET_NAMES[venue.market]} isTucked />
      <Poster production={production} width={POSTER_WIDTH} />
      <AppText role="heading" variant="title" centered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="label" color="secondary" centered>
        {workTitle === title ? versionLabel : `${workTitle} · ${versionLabel}`}
      </AppText>
      {facts.length > 0 && (
        <AppText variant="label" color="secondary" centered>
          {facts.join(' · ')}
        </AppText>
      )}
      <View style={[layout.row, styles.rating]}>
        <AverageRating production={production} />
        {production.ratingCount > 0 && (
          <ScoreHistogram scoreCounts={detail?.scoreCounts ?? []} />
        )}
      </View>
      <Button
        variant="link"
        icon="map-marker-outline"
        trailingIcon="chevron-right"
        label={[venue.name, venue.area].filter(Boolean).join(', ')}
        onPress={() => navigation.push('Venue', {venueId: venue.id})}
        style={styles.venue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The venue link's touch target already spaces it from the next button.
  hero: {alignItems: 'center', gap: 2, marginBottom: -12},
  title: {maxWidth: '100%', marginTop: spacing.sm},
  rating: {
    flexWrap: 'wrap',
    justifyContent: 'center',
    maxWidth: '100%',
    columnGap: spacing.md,
    marginTop: 6,
  },
  venue: {maxWidth: '100%'},
});
