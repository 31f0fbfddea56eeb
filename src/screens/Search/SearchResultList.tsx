import type {SearchResults} from '@bambalina/core/catalogue/search';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {EmptyScreen} from '../../components/EmptyScreen';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ScrollContent} from '../../components/ScrollContent';
import {useCatalogueSearch} from '../../hooks/useCatalogueSearch';
import {useLayout} from '../../hooks/useLayout';
import {layout} from '../../styles/layout';
import {textColors} from '../../styles/theme';
import {ProductionResults} from './ProductionResults';
import {VenueResults} from './VenueResults';

// A few venues go first, so that a long list of shows does not bury them.
const MAX_LEADING_VENUE_COUNT = 3;

export function SearchResultList({queryText}: {queryText: string}) {
  const {t} = useTranslation();
  const {columnPadding} = useLayout();
  const query = useCatalogueSearch(queryText);
  return (
    <View style={layout.fill}>
      <QueryBoundary query={query}>
        {results => <ResultGroups key={queryText} {...results} />}
      </QueryBoundary>
      {query.isPlaceholderData && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={textColors.primary}
          style={[styles.spinner, {right: columnPadding}]}
        />
      )}
    </View>
  );
}

function ResultGroups({productions, venues}: SearchResults) {
  const {t} = useTranslation();
  const {tabBottomPadding} = useLayout();
  if (productions.length + venues.length === 0) {
    return (
      <EmptyScreen
        art="seat"
        ghost={t('search.emptyGhost')}
        message={t('search.empty')}
      />
    );
  }
  const areVenuesFirst = venues.length <= MAX_LEADING_VENUE_COUNT;
  return (
    <ScrollContent
      keyboardDismissMode="on-drag"
      contentContainerStyle={{paddingBottom: tabBottomPadding}}>
      {areVenuesFirst && <VenueResults venues={venues} />}
      <ProductionResults productions={productions} />
      {!areVenuesFirst && <VenueResults venues={venues} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  spinner: {position: 'absolute', top: 12},
});
