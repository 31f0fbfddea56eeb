import {AppText} from '../../components/AppText';
import {getPosterWash} from '../../components/poster/posterWash';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StackHeader} from '../../components/StackHeader';
import {useProduction} from '../../hooks/useProduction';
import type {ScreenProps} from '../../navigation/routes';
import {AverageRating} from './AverageRating';
import {FriendsWhoSaw} from './FriendsWhoSaw';
import {ProductionActions} from './ProductionActions';
import {ReviewsSection} from './ReviewsSection';

export function ProductionScreen({route}: ScreenProps<'Production'>) {
  const {productionId} = route.params;
  const query = useProduction(productionId);
  return (
    <Screen
      header={<StackHeader />}
      wash={query.data && getPosterWash(query.data)}>
      <QueryBoundary query={query}>
        {production => (
          <ScrollContent>
            <AppText role="heading" variant="title" centered>
              {production.title}
            </AppText>
            <AverageRating production={production} />
            <ProductionActions production={production} />
            <FriendsWhoSaw productionId={productionId} />
            <ReviewsSection
              productionId={productionId}
              reviewCount={query.detail?.reviewCount}
            />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
