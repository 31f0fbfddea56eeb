import type {Market} from '@bambalina/core/catalogue/markets';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MarketFilter} from '../../components/editor/MarketFilter';
import {RecordList} from '../../components/editor/RecordList';
import {VenueRecordRow} from '../../components/editor/VenueRecordRow';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useVenueRecords} from '../../hooks/editor/useEditorRecords';
import type {ScreenProps} from '../../navigation/routes';

export function EditorVenuesScreen({navigation}: ScreenProps<'EditorVenues'>) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [market, setMarket] = useState<Market>();
  const query = useVenueRecords({q: useDebouncedValue(searchText), market});
  return (
    <RecordList
      title={t('editor.venues.title')}
      addAction={{
        label: t('editor.venues.new'),
        onPress: () => navigation.push('EditorVenue'),
      }}
      search={{
        label: t('editor.venues.search'),
        value: searchText,
        onChangeText: setSearchText,
      }}
      filters={<MarketFilter value={market} onChange={setMarket} />}
      query={query}
      renderItem={venue => (
        <VenueRecordRow
          venue={venue}
          onPress={() => navigation.push('EditorVenue', {venueId: venue.id})}
        />
      )}
    />
  );
}
