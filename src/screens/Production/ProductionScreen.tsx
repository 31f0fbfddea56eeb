import {getPosterWash} from '../../components/poster/posterWash';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useProduction} from '../../hooks/useProduction';
import {useScrollThreshold} from '../../hooks/useScrollThreshold';
import type {ScreenProps} from '../../navigation/routes';
import {ProductionHeader} from './ProductionHeader';
import {ProductionSections} from './ProductionSections';
import {useCurrentCard} from './useCurrentCard';

const TITLE_OFFSET = 360;

export function ProductionScreen({route}: ScreenProps<'Production'>) {
  const {productionId} = route.params;
  const query = useProduction(productionId);
  const card = useCurrentCard(query);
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
            <ProductionSections production={production} query={query} />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
