import {
  groupVisitsByMonth,
  listSeenVisits,
  type MonthHeading,
  type SeenVisit,
} from '@bambalina/core/diary/seenList';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeText} from '../../i18n/capitalizeText';
import {useAppNavigation} from '../../navigation/routes';
import type {SeenEntry} from '../../services/diaryLists';
import {spacing} from '../../styles/theme';
import {DiaryList} from './DiaryList';
import {ListSummary} from './ListSummary';
import {NoFilterMatches} from './NoFilterMatches';
import {SeenFilters, type SeenFilterProps} from './SeenFilters';
import {VisitRow} from './VisitRow';

type SeenItem = MonthHeading | SeenVisit<SeenEntry>;

function renderItem({item}: {item: SeenItem}) {
  return 'visit' in item ? <VisitRow {...item} /> : <MonthRow {...item} />;
}

function getItemKey(item: SeenItem): string {
  return 'visit' in item
    ? `${item.entry.production.id}:${item.visit.id}`
    : String(item.month);
}

export function SeenSegment(props: SeenFilterProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {entries, filter, onFilterChange} = props;
  const items = useMemo(
    () => groupVisitsByMonth(listSeenVisits(entries, filter)),
    [entries, filter],
  );
  const hasEntries = entries.length > 0;
  return (
    <DiaryList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={item => ('visit' in item ? 'visit' : 'month')}
      ListHeaderComponent={hasEntries ? <SeenFilters {...props} /> : null}
      ListEmptyComponent={
        hasEntries ? (
          <NoFilterMatches onFilterChange={onFilterChange} />
        ) : (
          <EmptyState
            art="seat"
            ghost={t('lists.seen.emptyGhost')}
            message={t('lists.seen.empty')}
            action={{
              label: t('lists.seen.importHistory'),
              onPress: () => navigation.navigate('ImportHistory'),
            }}
          />
        )
      }
    />
  );
}

function MonthRow({month, visitCount}: MonthHeading) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const name = month
    ? formatDate(`${month}-01`, 'monthYear')
    : t('diary.noDate');
  return (
    <View style={styles.month}>
      <ListSummary title={capitalizeText(name)}>
        <AppText variant="caption" color="muted">
          {t('lists.seen.count', {count: visitCount})}
        </AppText>
      </ListSummary>
    </View>
  );
}

const styles = StyleSheet.create({
  month: {paddingTop: spacing.sm},
});
