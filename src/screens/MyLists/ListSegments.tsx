import {EMPTY_SEEN_FILTER} from '@bambalina/core/diary/seenList';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {QueryBoundary} from '../../components/QueryBoundary';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useDiary, useDiaryQuery, useSeenEntries} from '../../hooks/useDiary';
import {useLayout} from '../../hooks/useLayout';
import {layout} from '../../styles/layout';
import {RankingSegment} from './RankingSegment';
import {SeenSegment} from './SeenSegment';
import {SegmentPane} from './SegmentPane';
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
          <View style={layout.fill}>
            <SegmentPane isActive={segment === 'watchlist'}>
              <WatchlistSegment />
            </SegmentPane>
            <SegmentPane isActive={segment === 'seen'}>
              <SeenSegment {...seenProps} />
            </SegmentPane>
            <SegmentPane isActive={segment === 'ranking'}>
              <RankingSegment {...seenProps} />
            </SegmentPane>
          </View>
        )}
      </QueryBoundary>
    </>
  );
}
