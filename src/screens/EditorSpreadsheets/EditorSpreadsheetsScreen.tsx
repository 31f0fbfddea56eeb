import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {ImportIntro} from '../../components/spreadsheet/ImportIntro';
import {StackHeader} from '../../components/StackHeader';
import {useCatalogueImport} from '../../hooks/useCatalogueFile';
import {ColumnGuide} from './ColumnGuide';
import {ExportSection} from './ExportSection';
import {ImportPreview} from './ImportPreview';

export function EditorSpreadsheetsScreen() {
  const {t} = useTranslation();
  const catalogueImport = useCatalogueImport();
  const request = catalogueImport.preview.variables;
  return (
    <Screen header={<StackHeader title={t('catalogueFile.title')} />}>
      {request ? (
        <ImportPreview request={request} catalogueImport={catalogueImport} />
      ) : (
        <ScrollContent>
          <ImportIntro
            ghost={t('catalogueFile.ghost')}
            title={t('catalogueFile.importTitle')}
            message={t('catalogueFile.importIntro')}
            onPickFile={catalogueImport.pickFile}
          />
          <ExportSection />
          <ColumnGuide />
        </ScrollContent>
      )}
    </Screen>
  );
}
