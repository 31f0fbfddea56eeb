import type {Card} from '@bambalina/core/catalogue/production';
import {rankEntries} from '@bambalina/core/diary/ranking';
import {foldText} from '@bambalina/core/text/foldText';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProductionRow} from '../../components/ProductionRow';
import {QueryBoundary} from '../../components/QueryBoundary';
import {ScoreBadge} from '../../components/ScoreBadge';
import {SearchField} from '../../components/SearchField';
import {Sheet} from '../../components/Sheet';
import {useDiaryQuery, useSeenEntries} from '../../hooks/useDiary';
import type {SeenEntry} from '../../services/diaryLists';
import {sizes} from '../../styles/theme';

interface SeenPickerProps {
  excludedProductions: Card[];
  onPick: (production: Card) => void;
  onClose: () => void;
}

/** In ranking order, then the unscored entries. */
function listCandidates(entries: SeenEntry[], excludedProductions: Card[]) {
  return [
    ...rankEntries(entries),
    ...entries.filter(({score}) => score === null),
  ]
    .filter(({production}) =>
      excludedProductions.every(({id}) => id !== production.id),
    )
    .map(({production, score}) => ({
      production,
      score,
      searchText: foldText(
        `${production.title} ${production.versionLabel} ${production.venue.name}`,
      ),
    }));
}

export function SeenPicker({
  excludedProductions,
  onPick,
  onClose,
}: SeenPickerProps) {
  const {t} = useTranslation();
  const diaryQuery = useDiaryQuery();
  const entries = useSeenEntries();
  const [query, setQuery] = useState('');
  const candidates = useMemo(
    () => listCandidates(entries, excludedProductions),
    [entries, excludedProductions],
  );
  const words = foldText(query).split(' ');
  const matches = candidates.filter(({searchText}) =>
    words.every(word => searchText.includes(word)),
  );

  function pickProduction(production: Card) {
    onPick(production);
    onClose();
  }

  return (
    <Sheet title={t('topFive.pickerTitle')} hasOwnList onClose={onClose}>
      <SearchField
        label={t('topFive.search')}
        value={query}
        onChangeText={setQuery}
      />
      <QueryBoundary query={diaryQuery} isInline>
        {() => (
          <FlashList
            data={matches}
            keyExtractor={({production}) => production.id}
            renderItem={({item}) => (
              <ProductionRow
                production={item.production}
                trailing={<ScoreBadge score={item.score} />}
                onPress={() => pickProduction(item.production)}
                style={styles.row}
              />
            )}
            ListEmptyComponent={
              <AppText color="secondary" centered>
                {t(
                  candidates.length > 0
                    ? 'topFive.noMatch'
                    : 'topFive.noCandidates',
                )}
              </AppText>
            }
            maintainVisibleContentPosition={{disabled: true}}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {marginBottom: sizes.cardGap},
});
