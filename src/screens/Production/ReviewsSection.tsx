import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {NoticeCard} from '../../components/NoticeCard';
import {QueryBoundary} from '../../components/QueryBoundary';
import {RetryNotice} from '../../components/RetryNotice';
import {ReviewCard} from '../../components/review/ReviewCard';
import {Section} from '../../components/Section';
import {SwitchRow} from '../../components/SwitchRow';
import {useReviews} from '../../hooks/useEntries';
import {useFormatter} from '../../hooks/useFormatter';
import {useOwnEntry} from '../../hooks/useOwnEntry';
import {useRunSignedIn, useUserId} from '../../hooks/useSession';

const EXCERPT_LENGTH = 400;

interface ReviewsSectionProps {
  productionId: string;
  reviewCount: number | undefined;
}

export function ReviewsSection({
  productionId,
  reviewCount,
}: ReviewsSectionProps) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();
  const userId = useUserId();
  const runSignedIn = useRunSignedIn();
  const [friendsFirst, setFriendsFirst] = useState(false);
  const query = useReviews(productionId, friendsFirst);
  const reviews = query.data ?? [];
  const otherReviews = reviews.filter(({author}) => author.id !== userId);
  const ownEntry = useOwnEntry(
    productionId,
    reviews.find(({author}) => author.id === userId),
    query.dataUpdatedAt,
  );
  const ownReview = ownEntry?.reviewText ? ownEntry : null;
  return (
    <Section
      title={t('reviews.title')}
      action={
        <>
          <AppText color="muted" style={styles.count}>
            {reviewCount ? formatNumber(reviewCount) : ''}
          </AppText>
          <SwitchRow
            label={t('reviews.friendsFirst')}
            value={friendsFirst}
            onChange={value => runSignedIn(() => setFriendsFirst(value))}
          />
        </>
      }>
      {ownReview && (
        <ReviewCard entry={ownReview} excerptLength={EXCERPT_LENGTH} />
      )}
      <QueryBoundary query={query} skeleton="card" isInline>
        {() =>
          otherReviews.length === 0 && !ownReview ? (
            <NoticeCard message={t('reviews.empty')} />
          ) : (
            otherReviews.map(review => (
              <ReviewCard
                key={review.id}
                entry={review}
                excerptLength={EXCERPT_LENGTH}
              />
            ))
          )
        }
      </QueryBoundary>
      {query.isFetchNextPageError && !query.isFetching ? (
        <RetryNotice error={query.error} onRetry={query.fetchNextPage} />
      ) : (
        query.hasNextPage && (
          <Button
            label={t('reviews.loadMore')}
            isBusy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  count: {flexGrow: 1},
});
