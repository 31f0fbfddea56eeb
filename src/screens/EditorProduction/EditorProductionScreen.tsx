import {useTranslation} from 'react-i18next';
import {RecordScreen} from '../../components/editor/RecordScreen';
import {useProductionRecord} from '../../hooks/editor/useEditorRecords';
import type {ScreenProps} from '../../navigation/routes';
import {ProductionForm} from './ProductionForm';

export function EditorProductionScreen({
  route,
}: ScreenProps<'EditorProduction'>) {
  const {t} = useTranslation();
  const {productionId, workId, venueId} = route.params ?? {};
  const query = useProductionRecord(productionId);
  return (
    <RecordScreen
      title={t(
        productionId ? 'editor.productions.edit' : 'editor.productions.new',
      )}
      query={productionId ? query : null}>
      {production => (
        <ProductionForm
          production={production}
          workId={workId}
          venueId={venueId}
        />
      )}
    </RecordScreen>
  );
}
