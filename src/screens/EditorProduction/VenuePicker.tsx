import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {VenueRecordRow} from '../../components/editor/VenueRecordRow';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {
  useVenueRecord,
  useVenueRecords,
} from '../../hooks/editor/useEditorRecords';
import {useAppNavigation} from '../../navigation/routes';
import {PickerField} from './PickerField';
import {PickerSheet} from './PickerSheet';

export function VenuePicker({
  venueId,
  error,
}: {
  venueId: string;
  error?: string;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText);
  const venueQuery = useVenueRecord(venueId);
  const searchQuery = useVenueRecords(isOpen ? {q: debouncedText} : null);

  function pickVenue(id: string) {
    setIsOpen(false);
    navigation.setParams({venueId: id});
  }

  return (
    <>
      <PickerField
        icon="map-marker-outline"
        label={t('editor.fields.venueId')}
        valueLabel={venueQuery.data?.name}
        isLoading={venueQuery.isLoading}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('editor.fields.venueId')}
          search={{
            label: t('editor.venues.search'),
            value: searchText,
            onChangeText: setSearchText,
          }}
          query={searchQuery}
          renderItem={venue => (
            <VenueRecordRow venue={venue} onPress={() => pickVenue(venue.id)} />
          )}
          createLabel={t('editor.venues.new')}
          onCreate={() =>
            navigation.push('EditorVenue', {pickerText: searchText})
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
