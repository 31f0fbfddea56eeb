import {hasActiveFilter} from '@bambalina/core/catalogue/listingFilter';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {GhostHeadline} from '../../components/GhostHeadline';
import {layout} from '../../styles/layout';
import {SortMenu} from './SortMenu';
import {useFilterActions, useFilterState} from './useFilters';

export function ResultsHeader({resultCount}: {resultCount: number}) {
  const {t} = useTranslation();
  const isFiltered = useFilterState(({filters}) => hasActiveFilter(filters));
  const {clearFilters} = useFilterActions();
  return (
    <View style={layout.gutter}>
      <View style={[layout.row, styles.row]}>
        <AppText aria-live="polite" variant="label" bold>
          {t('listings.resultCount', {count: resultCount})}
        </AppText>
        <SortMenu />
        {isFiltered && (
          <Button
            variant="link"
            label={t('listings.clearFilters')}
            onPress={clearFilters}
            style={styles.clearButton}
          />
        )}
      </View>
      <GhostHeadline text={t('listings.ghost')} isTucked />
    </View>
  );
}

const styles = StyleSheet.create({
  // The headline has blank space above its letters.
  row: {flexWrap: 'wrap', rowGap: 0, marginBottom: -12},
  clearButton: {marginLeft: 'auto', paddingHorizontal: 0},
});
