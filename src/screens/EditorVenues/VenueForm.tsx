import {MARKET_NAMES, MARKETS} from '@bambalina/core/catalogue/markets';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {CardRow} from '../../components/CardRow';
import {DuplicateNotice} from '../../components/editor/DuplicateNotice';
import {FormBody} from '../../components/editor/FormBody';
import {VenueRecordRow} from '../../components/editor/VenueRecordRow';
import {Field} from '../../components/Field';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TextField} from '../../components/TextField';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useVenueRecords} from '../../hooks/editor/useEditorRecords';
import {useWriteCatalogue} from '../../hooks/editor/useWriteCatalogue';
import {useAppNavigation} from '../../navigation/routes';
import {AreaField} from './AreaField';
import {useVenueForm, type VenueFormOptions} from './useVenueForm';

// iOS's numeric keypads have no minus sign.
const SIGNED_NUMBER_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface VenueFormProps extends VenueFormOptions {
  onSelectDuplicate: (venueId: string) => void;
}

export function VenueForm({onSelectDuplicate, ...options}: VenueFormProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const writeCatalogue = useWriteCatalogue();
  const {form, confirmation} = useVenueForm(options);
  const {venue} = options;
  const {market} = form.values;
  const name = useDebouncedValue(form.values.name.trim());
  const similarVenues = useVenueRecords(
    name && name !== venue?.name ? {similarTo: name, market} : null,
  );
  const hasProductions = venue !== undefined && venue.productionCount > 0;
  const deletion = venue && {
    label: t('editor.venues.delete'),
    describeEffect: () => t('editor.deleteMessage', {name: venue.name}),
    deleteRecord: () => writeCatalogue('deleteVenue', {params: {id: venue.id}}),
  };

  return (
    <FormBody
      form={form}
      confirmation={confirmation}
      deletion={hasProductions ? undefined : deletion}>
      <TextField
        label={t('editor.fields.name')}
        autoCapitalize="words"
        {...form.getTextFieldProps('name')}
      />
      <DuplicateNotice
        candidates={similarVenues.data}
        editedId={venue?.id}
        renderItem={duplicate => (
          <VenueRecordRow
            venue={duplicate}
            onPress={() => onSelectDuplicate(duplicate.id)}
          />
        )}
      />
      <Field
        label={t('editor.fields.market')}
        hint={
          hasProductions && market !== venue.market
            ? t('editor.venues.marketChangeHint')
            : undefined
        }>
        <SegmentedControl
          label={t('editor.fields.market')}
          options={MARKETS.map(value => ({value, label: MARKET_NAMES[value]}))}
          value={market}
          onChange={value => form.setValue('market', value)}
        />
      </Field>
      <AreaField market={market} {...form.getTextFieldProps('area')} />
      <TextField
        label={t('editor.fields.address')}
        autoCapitalize="words"
        {...form.getTextFieldProps('address')}
      />
      {(['lat', 'lng'] as const).map(field => (
        <TextField
          key={field}
          label={t(`editor.fields.${field}`)}
          placeholder={t('editor.optional')}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          {...form.getTextFieldProps(field)}
        />
      ))}
      {venue && (
        <CardRow
          icon="drama-masks"
          label={t('editor.productionCount', {count: venue.productionCount})}
          onPress={() =>
            navigation.push('EditorProductions', {venueId: venue.id})
          }
        />
      )}
    </FormBody>
  );
}
