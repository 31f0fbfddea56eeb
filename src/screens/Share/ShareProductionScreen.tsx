import {useTranslation} from 'react-i18next';
import {getPosterWash} from '../../components/poster/posterWash';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {useProduction} from '../../hooks/useProduction';
import type {ScreenProps} from '../../navigation/routes';
import {ProductionStory} from './ProductionStory';

export function ShareProductionScreen({route}: ScreenProps<'ShareProduction'>) {
  const {t} = useTranslation();
  const query = useProduction(route.params.productionId);
  return (
    <Screen
      header={<StackHeader title={t('share.title')} />}
      wash={query.data && getPosterWash(query.data)}>
      <QueryBoundary query={query} skeleton="card">
        {production => <ProductionStory production={production} />}
      </QueryBoundary>
    </Screen>
  );
}
