import {
  addressSchema,
  areaSchema,
  latitudeSchema,
  longitudeSchema,
} from '@bambalina/core/catalogue/fields';
import {venueFieldsSchema} from '@bambalina/core/editor/fields';
import type {VenueRecord} from '@bambalina/core/editor/records';
import {
  createOptionalNumberSchema,
  createOptionalTextSchema,
} from '@bambalina/core/validation/formFields';
import {useState} from 'react';
import {useForm} from '../../hooks/useForm';
import {useSaveEdit} from '../../hooks/editor/useSaveEdit';
import {useServices} from '../../hooks/useServices';
import {useWriteCatalogue} from '../../hooks/editor/useWriteCatalogue';

const venueFormSchema = venueFieldsSchema.extend({
  area: createOptionalTextSchema(areaSchema),
  address: createOptionalTextSchema(addressSchema),
  lat: createOptionalNumberSchema(latitudeSchema),
  lng: createOptionalNumberSchema(longitudeSchema),
});

export interface VenueFormOptions {
  venue: VenueRecord | undefined;
  initialName?: string;
  onSaved: (venueId: string) => void;
}

export function useVenueForm({
  venue,
  initialName = '',
  onSaved,
}: VenueFormOptions) {
  const {api, stores} = useServices();
  const writeCatalogue = useWriteCatalogue();
  const {saveEdit, confirmation} = useSaveEdit();
  const [original] = useState(venue);
  const form = useForm({
    schema: venueFormSchema,
    initialValues: {
      name: original?.name ?? initialName,
      market: original?.market ?? stores.filters.getState().market,
      area: original?.area ?? '',
      address: original?.address ?? '',
      lat: String(original?.lat ?? ''),
      lng: String(original?.lng ?? ''),
    },
    fieldsByErrorCode: {duplicate_venue: 'name'},
    async onSubmit(fields) {
      if (!original) {
        onSaved((await writeCatalogue('createVenue', {body: fields})).id);
        return;
      }
      const params = {id: original.id};
      const isSaved = await saveEdit({
        original,
        fields,
        fetchLatest: () => api.call('getVenueRecord', {params}),
        sendEdit: body => writeCatalogue('updateVenue', {params, body}),
      });
      if (isSaved) {
        onSaved(original.id);
      }
    },
  });
  return {form, confirmation};
}
