import {EMPTY_SEEN_FILTER} from '@bambalina/core/diary/seenList';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {QueryBoundary} from '../../components/QueryBoundary';
import {useDiary, useDiaryQuery, useSeenEntries} from '../../hooks/useDiary';
import {RankingSegment} from './RankingSegment';
import {SeenSegment} from './SeenSegment';
import {SegmentPane} from './SegmentPane';
import {SEGMENTS, type Segment} from './useSegment';
import {WatchlistSegment} from './WatchlistSegment';

export function SegmentLists({activeSegment}: {activeSegment: Segment}) {
  const {data, error, refetch} = useDiaryQuery();
  const diary = useDiary();
  const entries = useSeenEntries();
  const [filter, setFilter] = useState(EMPTY_SEEN_FILTER);
  // Memoized, so that switching segments renders no list.
  const lists = useMemo(() => {
    const seenProps = {entries, filter, onFilterChange: setFilter};
    return {
      watchlist: <WatchlistSegment />,
      seen: <SeenSegment {...seenProps} />,
      ranking: <RankingSegment {...seenProps} />,
    };
  }, [entries, filter]);
  // Queued writes show even if the server's lists have never loaded.
  const hasContent = data !== undefined || diary.size > 0;
  return (
    <QueryBoundary
      query={{data: hasContent ? diary : undefined, error, refetch}}>
      {() => (
        <View style={styles.panes}>
          {SEGMENTS.map((segment, index) => (
            <SegmentPane
              key={segment}
              index={index}
              isActive={segment === activeSegment}>
              {lists[segment]}
            </SegmentPane>
          ))}
        </View>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, overflow: 'hidden'},
});
