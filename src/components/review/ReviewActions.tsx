import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useUserId} from '../../hooks/useSession';
import {useLike} from '../../hooks/useToggle';
import {useAppNavigation} from '../../navigation/routes';
import type {DisplayedEntry} from '../../services/displayedEntry';
import {layout} from '../../styles/layout';
import {sizes, spacing} from '../../styles/theme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {Icon} from '../Icon';
import {ReportButton} from './ReportButton';
import {Touchable} from '../Touchable';

/** Draws nothing for an entry without text. */
export function ReviewActions({entry}: {entry: DisplayedEntry}) {
  const isOwn = useUserId() === entry.author.id;
  if (entry.reviewText === null) {
    return null;
  }
  return isOwn ? (
    <OwnReviewActions entry={entry} />
  ) : (
    <View style={[layout.row, styles.actions]}>
      <LikeButton entry={entry} />
      <ReportButton reviewId={entry.id} />
    </View>
  );
}

function OwnReviewActions({entry}: {entry: DisplayedEntry}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={[layout.row, styles.actions]}>
      <AppText variant="caption" color="muted">
        {t('reviews.likeCount', {count: entry.likeCount})}
      </AppText>
      <Button
        variant="link"
        label={t('reviews.edit')}
        onPress={() =>
          navigation.navigate('RateAndReview', {
            productionId: entry.production.id,
          })
        }
        style={styles.edit}
      />
    </View>
  );
}

function LikeButton({entry}: {entry: DisplayedEntry}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const {isOn, count, toggle} = useLike(entry);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      aria-label={t('reviews.like', {likeCount: count})}
      onPress={toggle}
      style={[layout.row, styles.like]}>
      <Icon
        name={isOn ? 'heart' : 'heart-outline'}
        color={isOn ? 'danger' : 'secondary'}
      />
      <AppText variant="label" color="secondary">
        {formatNumber(count)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch targets reach into the card's bottom padding.
  actions: {justifyContent: 'space-between', marginBottom: -spacing.sm},
  edit: {paddingHorizontal: 0},
  like: {gap: 6, minHeight: sizes.touchTarget, paddingRight: spacing.md},
});
