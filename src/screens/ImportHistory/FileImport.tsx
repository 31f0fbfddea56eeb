import {DiscardChangesGuard} from '../../components/DiscardChangesGuard';
import {ScrollContent} from '../../components/ScrollContent';
import {Skeleton} from '../../components/Skeleton';
import {FileCard} from '../../components/spreadsheet/FileCard';
import {PreviewFailure} from '../../components/spreadsheet/PreviewFailure';
import type {PickedFile} from '../../device/Device';
import {useHistoryImport} from '../../hooks/useHistoryFile';
import {ImportButton} from './ImportButton';
import {ImportResult} from './ImportResult';
import {PreviewList} from './PreviewList';
import {ReadingOptions} from './ReadingOptions';

interface FileImportProps {
  file: PickedFile;
  onClose: () => void;
}

export function FileImport({file, onClose}: FileImportProps) {
  const historyImport = useHistoryImport(file);
  const {preview, commit, choices} = historyImport;
  const fileCard = (
    <FileCard
      name={file.name}
      isChecking={preview.isFetching}
      canClose={!commit.isPending}
      onClose={onClose}
    />
  );

  if (commit.data) {
    return (
      <ScrollContent>
        {fileCard}
        <ImportResult result={commit.data} historyImport={historyImport} />
      </ScrollContent>
    );
  }
  if (!preview.data) {
    return (
      <ScrollContent>
        {fileCard}
        {preview.error ? (
          <PreviewFailure error={preview.error} onRetry={preview.refetch} />
        ) : (
          <Skeleton shape="rows" />
        )}
      </ScrollContent>
    );
  }
  return (
    <>
      <PreviewList preview={preview.data} historyImport={historyImport}>
        {fileCard}
        <ReadingOptions preview={preview.data} historyImport={historyImport} />
      </PreviewList>
      <ImportButton preview={preview.data} historyImport={historyImport} />
      <DiscardChangesGuard
        form={{
          isDirty: Object.keys(choices).length > 0,
          isSubmitting: commit.isPending,
        }}
      />
    </>
  );
}
