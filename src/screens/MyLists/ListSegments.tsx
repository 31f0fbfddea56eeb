import {EMPTY_SEEN_FILTER} from '@bambalina/core/diary/seenList';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {QueryBoundary} from '../../components/QueryBoundary';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useDiary, useDiaryQuery, useSeenEntries} from '../../hooks/useDiary';
import {useLayout} from '../../hooks/useLayout';
import {RankingSegment} from './RankingSegment';
import {SeenSegment} from './SeenSegment';
import {WatchlistSegment} from './WatchlistSegment';

const SEGMENTS = ['watchlist', 'seen', 'ranking'] as const;

type Segment = (typeof SEGMENTS)[number];

interface ListSegmentsProps {
  segment: Segment;
  onChange: (segment: Segment) => void;
}

export function ListSegments({segment, onChange}: ListSegmentsProps) {
  const {t} = useTranslation();
  const {columnPadding} = useLayout();
  const {data, error, refetch} = useDiaryQuery();
  const diary = useDiary();
  const entries = useSeenEntries();
  const [filter, setFilter] = useState(EMPTY_SEEN_FILTER);
  const seenProps = {entries, filter, onFilterChange: setFilter};
  // Queued writes show even if the server's lists have never loaded.
  const hasContent = data !== undefined || diary.size > 0;
  return (
    <>
      <View style={{paddingHorizontal: columnPadding}}>
        <SegmentedControl
          label={t('common.tabs.MyLists')}
          options={SEGMENTS.map(value => ({
            value,
            label: t(`lists.segments.${value}`),
          }))}
          value={segment}
          onChange={onChange}
        />
      </View>
      <QueryBoundary
        query={{data: hasContent ? diary : undefined, error, refetch}}>
        {() => (
          <>
            {segment === 'watchlist' && <WatchlistSegment />}
            {segment === 'seen' && <SeenSegment {...seenProps} />}
            {segment === 'ranking' && <RankingSegment {...seenProps} />}
          </>
        )}
      </QueryBoundary>
    </>
  );
}
