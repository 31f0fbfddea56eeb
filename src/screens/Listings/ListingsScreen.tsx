import {StyleSheet, View} from 'react-native';
import {MarketSwitcher} from '../../components/MarketSwitcher';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {TabHeader} from '../../components/TabHeader';
import {Wordmark} from '../../components/Wordmark';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useListing} from '../../hooks/useListing';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {ListingGrid} from './ListingGrid';
import {useFilterActions, useFilterState} from './useFilters';

export function ListingsScreen() {
  const selectedMarket = useFilterState(state => state.market);
  // Lets the switcher paint before the new grid mounts.
  const market = useDebouncedValue(selectedMarket, 0);
  const {selectMarket} = useFilterActions();
  const query = useListing(market);
  return (
    <Screen header={<TabHeader title={<Wordmark fontSize={26} />} />}>
      <View style={[layout.gutter, styles.markets]}>
        <MarketSwitcher value={selectedMarket} onChange={selectMarket} />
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
