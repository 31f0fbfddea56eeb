import {
  MAX_UPLOAD_BYTES,
  UPLOAD_TOO_LARGE_MESSAGE,
} from '@bambalina/core/api/upload';
import type {Market} from '@bambalina/core/catalogue/markets';
import type {DateOrder} from '@bambalina/core/spreadsheets/dateOrder';
import {formatLocalDate} from '@bambalina/core/time/localDate';
import {useMutation} from '@tanstack/react-query';
import type {PickedFile} from '../device/Device';
import {useDevice} from '../device/DeviceContext';
import {toCsvFile} from '../services/csvFile';
import {catalogueKeys, viewerKeys} from '../services/queryKeys';
import {useServices} from './useServices';
import {useToast} from './useToast';

export interface ImportRequest {
  file: PickedFile;
  dateOrder?: DateOrder;
}

/** `preview` is the dry run of the picked file, and `commit` is the import itself. */
export function useCatalogueImport() {
  const {api, language, queryClient} = useServices();
  const {pickers} = useDevice();
  const {showToast, showError} = useToast();

  const preview = useMutation({
    mutationFn: ({file, dateOrder}: ImportRequest) =>
      api.call('importCatalogue', {file, query: {dateOrder, dryRun: 'true'}}),
  });

  const commit = useMutation({
    mutationFn: ({file, dateOrder}: ImportRequest) =>
      api.call('importCatalogue', {file, query: {dateOrder}}),
    onSuccess() {
      void queryClient.invalidateQueries({queryKey: catalogueKeys.all});
      void queryClient.invalidateQueries({queryKey: viewerKeys.all});
    },
  });

  async function previewPickedFile() {
    const file = await pickers.pickSpreadsheet();
    if ((file?.byteCount ?? 0) > MAX_UPLOAD_BYTES) {
      showToast({message: UPLOAD_TOO_LARGE_MESSAGE[language]});
    } else if (file) {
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
