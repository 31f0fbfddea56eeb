import {overlapsRun} from '@bambalina/core/catalogue/runDates';
import {DuplicateNotice} from '../../components/editor/DuplicateNotice';
import {ProductionRecordRow} from '../../components/editor/ProductionRecordRow';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useProductionRecords} from '../../hooks/editor/useEditorRecords';
import {useAppNavigation} from '../../navigation/routes';
import type {ProductionFormState} from './useProductionForm';

interface DuplicateProductionsProps {
  values: ProductionFormState['values'];
  editedId: string | undefined;
}

/** Points out a similar title at the same venue whose run overlaps the form's. */
export function DuplicateProductions({
  values,
  editedId,
}: DuplicateProductionsProps) {
  const navigation = useAppNavigation();
  const {venueId, openingDate, closingDate} = values;
  const title = useDebouncedValue(values.title);
  const query = useProductionRecords(
    title && venueId ? {similarTo: title, venueId} : null,
  );
  return (
    <DuplicateNotice
      candidates={query.data?.filter(candidate =>
        overlapsRun(
          candidate,
          openingDate || candidate.venueToday,
          closingDate || null,
        ),
      )}
      editedId={editedId}
      renderItem={duplicate => (
        <ProductionRecordRow
          production={duplicate}
          onPress={() =>
            navigation.push('EditorProduction', {productionId: duplicate.id})
          }
        />
      )}
    />
  );
}
