import {getPosterWash} from '../../components/poster/posterWash';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useProduction} from '../../hooks/useProduction';
import {useScrollThreshold} from '../../hooks/useScrollThreshold';
import type {ScreenProps} from '../../navigation/routes';
import {BuyTicketsButton} from './BuyTicketsButton';
import {Credits} from './Credits';
import {FriendsWhoSaw} from './FriendsWhoSaw';
import {OtherVersions} from './OtherVersions';
import {PerformancesSection} from './PerformancesSection';
import {ProductionActions} from './ProductionActions';
import {ProductionHeader} from './ProductionHeader';
import {ProductionHero} from './ProductionHero';
import {ReviewsSection} from './ReviewsSection';
import {Synopsis} from './Synopsis';
import {useCurrentCard} from './useCurrentCard';

const TITLE_OFFSET = 360;

export function ProductionScreen({route}: ScreenProps<'Production'>) {
  const {productionId} = route.params;
  const query = useProduction(productionId);
  const card = useCurrentCard(query);
  const {detail, upcoming} = query;
  const {isPastThreshold, scrollProps} = useScrollThreshold(TITLE_OFFSET);
  return (
    <Screen
      header={
        <ProductionHeader production={card} isScrolled={isPastThreshold} />
      }
      wash={card && getPosterWash(card)}>
      <QueryBoundary query={{...query, data: card}}>
        {production => (
          <ScrollContent key={productionId} {...scrollProps}>
            <ProductionHero production={production} detail={detail} />
            {production.status !== 'closed' && (
              <BuyTicketsButton query={query} />
            )}
            <ProductionActions production={production} />
            <FriendsWhoSaw productionId={productionId} />
            <QueryBoundary
              query={{...query, data: detail}}
              skeleton="card"
              isInline>
              {({synopsis}) =>
                synopsis !== null && <Synopsis text={synopsis} />
              }
            </QueryBoundary>
            <PerformancesSection production={production} upcoming={upcoming} />
            {detail && <Credits credits={detail.credits} />}
            <OtherVersions productionId={productionId} />
            <ReviewsSection
              productionId={productionId}
              reviewCount={detail?.reviewCount}
            />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
