import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StackHeader} from '../../components/StackHeader';
import {useCatalogueImport} from '../../hooks/useCatalogueFile';
import {ColumnGuide} from './ColumnGuide';
import {ExportSection} from './ExportSection';
import {ImportIntro} from './ImportIntro';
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
          <ImportIntro onPickFile={catalogueImport.pickFile} />
          <ExportSection />
          <ColumnGuide />
        </ScrollContent>
      )}
    </Screen>
  );
}
