import {rankEntries} from '@bambalina/core/diary/ranking';
import {filterSeenEntries} from '@bambalina/core/diary/seenList';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {useFormatter} from '../../hooks/useFormatter';
import type {SeenEntry} from '../../services/diaryLists';
import {BrowsePrompt} from './BrowsePrompt';
import {DiaryList} from './DiaryList';
import {DiaryRow} from './DiaryRow';
import {NoFilterMatches} from './NoFilterMatches';
import {RankingHeader} from './RankingHeader';
import {SeenFilters, type SeenFilterProps} from './SeenFilters';

function renderItem({item, index}: {item: SeenEntry; index: number}) {
  return <RankingRow entry={item} rank={index + 1} />;
}

export function RankingSegment(props: SeenFilterProps) {
  const {t} = useTranslation();
  const {entries, filter, onFilterChange} = props;
  const ranking = useMemo(
    () => rankEntries(filterSeenEntries(entries, filter)),
    [entries, filter],
  );
  const hasScores = entries.some(({score}) => score !== null);
  return (
    <DiaryList
      data={ranking}
      renderItem={renderItem}
      keyExtractor={({production}) => production.id}
      ListHeaderComponent={
        <>
          {hasScores && <SeenFilters {...props} />}
          {ranking.length > 0 && <RankingHeader ranking={ranking} />}
        </>
      }
      ListEmptyComponent={
        hasScores ? (
          <NoFilterMatches onFilterChange={onFilterChange} />
        ) : (
          <BrowsePrompt
            art="mask"
            ghost={t('lists.ranking.ghost')}
            message={t('lists.ranking.empty')}
          />
        )
      }
    />
  );
}

function RankingRow({entry, rank}: {entry: SeenEntry; rank: number}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {production, score, seenOn, isPending} = entry;
  return (
    <DiaryRow
      production={production}
      score={score}
      isPending={isPending}
      leading={
        <AppText
          variant={rank < 10 ? 'title' : 'heading'}
          centered
          style={styles.rank}>
          {rank}
        </AppText>
      }>
      {seenOn !== null && (
        <AppText variant="caption" color="muted">
          {t('lists.ranking.seenOn', {date: formatDate(seenOn, 'medium')})}
        </AppText>
      )}
    </DiaryRow>
  );
}

const styles = StyleSheet.create({
  rank: {minWidth: 28},
});
