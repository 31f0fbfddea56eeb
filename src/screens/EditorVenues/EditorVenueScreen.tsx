import {useTranslation} from 'react-i18next';
import {RecordScreen} from '../../components/editor/RecordScreen';
import {useVenueRecord} from '../../hooks/editor/useEditorRecords';
import {useLeaveSavedForm} from '../../hooks/editor/useLeaveSavedForm';
import type {ScreenProps} from '../../navigation/routes';
import {VenueForm} from './VenueForm';

export function EditorVenueScreen({
  route,
  navigation,
}: ScreenProps<'EditorVenue'>) {
  const {t} = useTranslation();
  const {venueId, pickerText} = route.params ?? {};
  const query = useVenueRecord(venueId);
  const leaveSavedForm = useLeaveSavedForm();
  const isPicking = pickerText !== undefined;
  const pickVenue = (id: string) =>
    navigation.popTo('EditorProduction', {venueId: id}, {merge: true});
  const openVenue = (id: string) =>
    navigation.push('EditorVenue', {venueId: id});
  return (
    <RecordScreen
      title={t(venueId ? 'editor.venues.edit' : 'editor.venues.new')}
      query={venueId ? query : null}>
      {venue => (
        <VenueForm
          venue={venue}
          initialName={pickerText}
          onSaved={isPicking ? pickVenue : leaveSavedForm}
          onSelectDuplicate={isPicking ? pickVenue : openVenue}
        />
      )}
    </RecordScreen>
  );
}
