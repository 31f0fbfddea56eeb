import {useTranslation} from 'react-i18next';
import {DiarySheetLoader} from '../../components/diary/DiarySheetLoader';
import type {ScreenProps} from '../../navigation/routes';
import {VisitSheet} from './VisitSheet';

export function EditVisitScreen({route, navigation}: ScreenProps<'EditVisit'>) {
  const {t} = useTranslation();
  const {productionId, visitId} = route.params;
  return (
    <DiarySheetLoader
      title={t(visitId ? 'diary.visit.title' : 'diary.seenAgain')}
      productionId={productionId}
      onClose={() => navigation.goBack()}>
      {sheetProps => <VisitSheet {...sheetProps} existingVisitId={visitId} />}
    </DiarySheetLoader>
  );
}
