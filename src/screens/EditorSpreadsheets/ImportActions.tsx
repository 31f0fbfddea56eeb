import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ImportFooter} from '../../components/spreadsheet/ImportFooter';
import type {
  CatalogueImport,
  ImportRequest,
} from '../../hooks/useCatalogueFile';

interface ImportActionsProps {
  request: ImportRequest;
  catalogueImport: CatalogueImport;
}

export function ImportActions(props: ImportActionsProps) {
  return (
    <ImportFooter error={props.catalogueImport.commit.error}>
      <NextStepButton {...props} />
    </ImportFooter>
  );
}

function NextStepButton({request, catalogueImport}: ImportActionsProps) {
  const {t} = useTranslation();
  const {preview, commit, pickFile, closeFile} = catalogueImport;
  const changeCount = preview.data?.changeCount ?? 0;
  if (commit.isSuccess) {
    return <Button label={t('catalogueFile.done')} onPress={closeFile} />;
  }
  if (changeCount === 0) {
    return (
      <Button
        icon="file-upload-outline"
        label={t('spreadsheet.pickAnotherFile')}
        onPress={pickFile}
      />
    );
  }
  return (
    <Button
      variant="primary"
      label={t('catalogueFile.import', {count: changeCount})}
      isBusy={commit.isPending}
      onPress={() => commit.mutate(request)}
    />
  );
}
