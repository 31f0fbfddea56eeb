import {
  assignColumn,
  type HistoryField,
  type HistoryOptions,
  type VersionChoices,
} from '@bambalina/core/history/options';
import {formatLocalDate} from '@bambalina/core/time/localDate';
import {keepPreviousData, useMutation, useQuery} from '@tanstack/react-query';
import {useId, useState} from 'react';
import type {PickedFile} from '../device/Device';
import {useDevice} from '../device/DeviceContext';
import {toCsvFile} from '../services/csvFile';
import {catalogueKeys, viewerKeys} from '../services/queryKeys';
import {useServices} from './useServices';
import {useUserId} from './useSession';
import {useToast} from './useToast';

/** The options that change the preview. The others need no new upload. */
type Corrections = Pick<HistoryOptions, 'mapping' | 'scale' | 'dateOrder'>;

function useShareCsv(baseName: string, fetchCsv: () => Promise<string>) {
  const {clock} = useServices();
  const {sharing} = useDevice();
  const {showError} = useToast();
  return useMutation({
    async mutationFn() {
      const name = `${baseName}-${formatLocalDate(clock.now())}.csv`;
      await sharing.shareFile(toCsvFile(name, await fetchCsv()));
    },
    onError: showError,
  });
}

function useHistoryPreview(file: PickedFile, options: Partial<HistoryOptions>) {
  const {api} = useServices();
  const fileId = useId();
  return useQuery({
    queryKey: [...viewerKeys.root(useUserId()), 'history', fileId, options],
    queryFn: ({signal}) => api.call('previewHistory', {file, options, signal}),
    placeholderData: keepPreviousData,
    // Each fetch uploads the file, so a loaded preview is never refreshed.
    staleTime: 'static',
    retry: false,
    networkMode: 'always',
    gcTime: 0,
    structuralSharing: false,
  });
}

/** Holds the user's corrections to `file`, which must not change while mounted. */
export function useHistoryImport(file: PickedFile) {
  const {api, queryClient, writeQueue} = useServices();
  const {timezone} = useDevice().locale.getSettings();
  const [corrections, setCorrections] = useState<Corrections>({});
  const [choices, setChoices] = useState<VersionChoices>({});
  const [publishNotes, setPublishNotes] = useState(false);
  const preview = useHistoryPreview(file, {...corrections, timezone});
  const mapping = corrections.mapping ?? preview.data?.mapping ?? {};
  const options = {...corrections, timezone, choices, publishNotes};

  const commit = useMutation({
    async mutationFn() {
      // Queued ratings go first, or the import would count as the later change.
      await writeQueue.flush();
      return api.call('importHistory', {file, options});
    },
    onSuccess() {
      void queryClient.invalidateQueries({queryKey: catalogueKeys.all});
      void queryClient.invalidateQueries({queryKey: viewerKeys.all});
    },
  });

  const leftOutExport = useShareCsv('bambalina-left-out', () =>
    api.call('exportLeftOutRows', {file, options}),
  );

  function applyCorrection(correction: Corrections) {
    setCorrections({...corrections, ...correction});
  }

  function selectColumn(field: HistoryField, columnIndex: number | undefined) {
    const next = assignColumn(mapping, field, columnIndex);
    applyCorrection({mapping: next});
    if (
      next.title !== mapping.title ||
      next.productionId !== mapping.productionId
    ) {
      setChoices({});
    }
  }

  function selectVersion(rowNumber: number, productionId: string | null) {
    setChoices({...choices, [rowNumber]: productionId});
  }

  return {
    preview,
    commit,
    leftOutExport,
    mapping,
    choices,
    publishNotes,
    setPublishNotes,
    applyCorrection,
    selectColumn,
    selectVersion,
  };
}

export type HistoryImport = ReturnType<typeof useHistoryImport>;

export function useHistoryExport() {
  const {api, writeQueue} = useServices();
  return useShareCsv('bambalina-history', async () => {
    await writeQueue.flush();
    return api.call('exportHistory', {});
  });
}
