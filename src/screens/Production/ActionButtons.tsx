import type {Card} from '@bambalina/core/catalogue/production';
import type {DiaryChange} from '@bambalina/core/diary/change';
import {memo, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {useChangeDiary} from '../../hooks/useDiary';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useRunSignedIn} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/routes';
import {spacing} from '../../styles/theme';

// Each button is memoized, so that a write renders only the one that it changes.

function ActionButton(props: ComponentProps<typeof Button>) {
  const hasLargeText = useHasLargeText();
  return (
    <Button {...props} style={[styles.button, hasLargeText && styles.wide]} />
  );
}

function useSubmitChange(production: Card) {
  const runSignedIn = useRunSignedIn();
  const changeDiary = useChangeDiary();
  return (change: DiaryChange) =>
    runSignedIn(() => changeDiary(production, change));
}

export const WatchlistButton = memo(function WatchlistButton({
  production,
  isOnWatchlist,
}: {
  production: Card;
  isOnWatchlist: boolean;
}) {
  const {t} = useTranslation();
  const submitChange = useSubmitChange(production);
  const kind = isOnWatchlist ? 'removeFromWatchlist' : 'addToWatchlist';
  return (
    <ActionButton
      label={t('diary.wantToSee')}
      icon={isOnWatchlist ? 'bookmark' : 'bookmark-outline'}
      variant={isOnWatchlist ? 'selected' : 'glass'}
      aria-pressed={isOnWatchlist}
      accessibilityState={{selected: isOnWatchlist}}
      onPress={() => submitChange({kind})}
    />
  );
});

export const SeenButton = memo(function SeenButton({
  production,
  isSeen,
}: {
  production: Card;
  isSeen: boolean;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const submitChange = useSubmitChange(production);
  return isSeen ? (
    <ActionButton
      label={t('diary.seenAgain')}
      icon="repeat"
      onPress={() =>
        navigation.navigate('EditVisit', {productionId: production.id})
      }
    />
  ) : (
    <ActionButton
      label={t('diary.markAsSeen')}
      icon="eye-check-outline"
      onPress={() => submitChange({kind: 'saveEntry', fields: {}})}
    />
  );
});

export const RateButton = memo(function RateButton({
  productionId,
  hasScore,
}: {
  productionId: string;
  hasScore: boolean;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const runSignedIn = useRunSignedIn();
  return (
    <ActionButton
      label={t('diary.rateAndReview')}
      icon={hasScore ? 'star' : 'star-outline'}
      onPress={() =>
        runSignedIn(() => navigation.navigate('RateAndReview', {productionId}))
      }
    />
  );
});

export const ShareButton = memo(function ShareButton({
  productionId,
}: {
  productionId: string;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionButton
      label={t('diary.share')}
      icon="export-variant"
      onPress={() => navigation.navigate('ShareProduction', {productionId})}
    />
  );
});

const styles = StyleSheet.create({
  button: {flexBasis: '40%', flexGrow: 1, paddingHorizontal: spacing.sm},
  wide: {flexBasis: '100%'},
});
