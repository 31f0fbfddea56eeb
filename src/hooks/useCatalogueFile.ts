import type {Market} from '@bambalina/core/catalogue/markets';
import type {DateOrder} from '@bambalina/core/spreadsheets/dateOrder';
import {formatLocalDate} from '@bambalina/core/time/localDate';
import {useMutation} from '@tanstack/react-query';
import type {PickedFile} from '../device/Device';
import {useDevice} from '../device/DeviceContext';
import {toCsvFile} from '../services/csvFile';
import {useServices} from './useServices';
import {useToast} from './useToast';
import {useWriteCatalogue} from './editor/useWriteCatalogue';

export interface ImportRequest {
  file: PickedFile;
  dateOrder?: DateOrder;
}

/** `preview` is the dry run of the picked file, and `commit` is the import itself. */
export function useCatalogueImport() {
  const {api} = useServices();
  const {pickers} = useDevice();
  const {showError} = useToast();
  const writeCatalogue = useWriteCatalogue();

  const preview = useMutation({
    mutationFn: ({file, dateOrder}: ImportRequest) =>
      api.call('importCatalogue', {file, query: {dateOrder, dryRun: 'true'}}),
  });

  const commit = useMutation({
    mutationFn: ({file, dateOrder}: ImportRequest) =>
      writeCatalogue('importCatalogue', {file, query: {dateOrder}}),
  });

  async function previewPickedFile() {
    const file = await pickers.pickSpreadsheet();
    if (file) {
      commit.reset();
      preview.mutate({file});
    }
  }

  return {
    preview,
    commit,
    pickFile: () => previewPickedFile().catch(showError),
    closeFile: () => preview.reset(),
  };
}

export type CatalogueImport = ReturnType<typeof useCatalogueImport>;

export function useCatalogueExport() {
  const {api, clock} = useServices();
  const {sharing} = useDevice();
  const {showError} = useToast();
  return useMutation({
    async mutationFn(market: Market) {
      const csv = await api.call('exportCatalogue', {params: {market}});
      const name = `bambalina-${market}-${formatLocalDate(clock.now())}.csv`;
      await sharing.shareFile(toCsvFile(name, csv));
    },
    onError: showError,
  });
}
