import type {ProductionFields} from '@bambalina/core/editor/fields';
import type {ProductionRecord} from '@bambalina/core/editor/records';
import {useSaveEdit} from './useSaveEdit';
import {useServices} from '../useServices';
import {useWriteCatalogue} from './useWriteCatalogue';

/** `useSaveEdit` for a production. */
export function useUpdateProduction() {
  const {api} = useServices();
  const writeCatalogue = useWriteCatalogue();
  const {saveEdit, confirmation} = useSaveEdit();

  function updateProduction(
    original: ProductionRecord,
    fields: Partial<ProductionFields>,
  ) {
    const params = {id: original.id};
    return saveEdit({
      original,
      fields,
      fetchLatest: () => api.call('getProductionRecord', {params}),
      previewRemovals: body =>
        api.call('updateProduction', {params, body, query: {dryRun: 'true'}}),
      sendEdit: body =>
        writeCatalogue('updateProduction', {params, body, query: {}}),
    });
  }

  return {updateProduction, confirmation};
}
