import type {Entry} from '@bambalina/core/diary/entry';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Poster} from '../../components/poster/Poster';
import {EntryByline} from '../../components/review/EntryByline';
import {ReviewActions} from '../../components/review/ReviewActions';
import {ReviewText} from '../../components/review/ReviewText';
import {Touchable} from '../../components/Touchable';
import {VersionAndVenue} from '../../components/VersionAndVenue';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {sizes, spacing} from '../../styles/theme';

const EXCERPT_LENGTH = 110;
const POSTER_WIDTH = 80;
const COMPACT_POSTER_WIDTH = 44;

export function FeedCard({entry}: {entry: Entry}) {
  const navigation = useAppNavigation();
  const {production} = entry;
  const hasReview = entry.reviewText !== null;
  const openProduction = () =>
    navigation.push('Production', {productionId: production.id});
  return (
    // An accessible card would hide its controls from a screen reader, which
    // opens the production from the title instead.
    <Touchable
      role="article"
      accessible={false}
      tabIndex={-1}
      onPress={openProduction}
      style={layout.listCard}>
      <EntryByline entry={entry} />
      <View style={[styles.body, !hasReview && styles.compactBody]}>
        <Poster
          production={production}
          width={hasReview ? POSTER_WIDTH : COMPACT_POSTER_WIDTH}
        />
        <View style={layout.fill}>
          <Touchable onPress={openProduction} style={styles.titles}>
            <AppText variant="heading" numberOfLines={2}>
              {production.title}
            </AppText>
            <VersionAndVenue production={production} />
          </Touchable>
          <ReviewText entry={entry} excerptLength={EXCERPT_LENGTH} />
        </View>
      </View>
      <ReviewActions entry={entry} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: {flexDirection: 'row', gap: 12, marginTop: spacing.sm},
  compactBody: {alignItems: 'center'},
  titles: {minHeight: sizes.touchTarget},
});
