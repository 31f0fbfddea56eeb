import type {Review} from '@bambalina/core/social/review';
import {useTranslation} from 'react-i18next';
import {EmptyScreen} from '../../components/EmptyScreen';
import {ProductionRow} from '../../components/ProductionRow';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ReviewCard} from '../../components/review/ReviewCard';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StackHeader} from '../../components/StackHeader';
import {useReview} from '../../hooks/useEntries';
import {useOwnEntry} from '../../hooks/useOwnEntry';
import {useUserId} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/routes';
import {isNotFoundError} from '../../services/apiErrors';

export function ReviewScreen({route}: ScreenProps<'Review'>) {
  const {t} = useTranslation();
  const query = useReview(route.params.reviewId);
  return (
    <Screen header={<StackHeader title={t('reviews.screenTitle')} />}>
      {isNotFoundError(query.error) ? (
        <EmptyScreen
          art="seat"
          ghost={t('reviews.goneGhost')}
          message={t('reviews.gone')}
        />
      ) : (
        <QueryBoundary query={query} skeleton="card">
          {review => (
            <ScrollContent>
              <ProductionRow production={review.production} />
              <CurrentReviewCard
                review={review}
                fetchedAt={query.dataUpdatedAt}
              />
            </ScrollContent>
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}

/** Shows the user's queued edits on their own review. */
function CurrentReviewCard({
  review,
  fetchedAt,
}: {
  review: Review;
  fetchedAt: number;
}) {
  const isOwn = useUserId() === review.author.id;
  const ownEntry = useOwnEntry(
    review.production.id,
    isOwn ? review : undefined,
    fetchedAt,
  );
  const entry = isOwn ? ownEntry : review;
  return entry && <ReviewCard entry={entry} />;
}
