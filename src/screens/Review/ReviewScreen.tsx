import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ProductionRow} from '../../components/ProductionRow';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ReviewCard} from '../../components/review/ReviewCard';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StackHeader} from '../../components/StackHeader';
import {useReview} from '../../hooks/useEntries';
import type {ScreenProps} from '../../navigation/routes';
import {isNotFoundError} from '../../services/apiErrors';
import {layout} from '../../styles/layout';

export function ReviewScreen({route}: ScreenProps<'Review'>) {
  const {t} = useTranslation();
  const query = useReview(route.params.reviewId);
  return (
    <Screen header={<StackHeader title={t('reviews.screenTitle')} />}>
      {isNotFoundError(query.error) ? (
        <ScrollContent contentContainerStyle={layout.centered}>
          <EmptyState
            art="seat"
            ghost={t('reviews.goneGhost')}
            message={t('reviews.gone')}
          />
        </ScrollContent>
      ) : (
        <QueryBoundary query={query} skeleton="card">
          {review => (
            <ScrollContent>
              <ProductionRow production={review.production} />
              <ReviewCard entry={review} />
            </ScrollContent>
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}
