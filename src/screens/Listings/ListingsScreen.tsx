import {MARKET_NAMES, MARKETS} from '@bambalina/core/catalogue/markets';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TabHeader} from '../../components/TabHeader';
import {Wordmark} from '../../components/Wordmark';
import {useListing} from '../../hooks/useListing';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {ListingGrid} from './ListingGrid';
import {useFilterActions, useFilterState} from './useFilters';

const MARKET_OPTIONS = MARKETS.map(value => ({
  value,
  label: MARKET_NAMES[value],
}));

export function ListingsScreen() {
  const {t} = useTranslation();
  const market = useFilterState(state => state.market);
  const {selectMarket} = useFilterActions();
  const query = useListing(market);
  return (
    <Screen header={<TabHeader title={<Wordmark fontSize={26} />} />}>
      <View style={[layout.gutter, styles.markets]}>
        <SegmentedControl
          label={t('listings.market')}
          options={MARKET_OPTIONS}
          value={market}
          onChange={selectMarket}
        />
      </View>
      <QueryBoundary query={query} skeleton="grid">
        {listing => (
          <ListingGrid key={market} listing={listing} refetch={query.refetch} />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  markets: {paddingBottom: spacing.xs},
});
