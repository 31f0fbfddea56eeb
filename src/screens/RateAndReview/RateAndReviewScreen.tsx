import {useTranslation} from 'react-i18next';
import {DiarySheetLoader} from '../../components/diary/DiarySheetLoader';
import type {ScreenProps} from '../../navigation/routes';
import {EntrySheet} from './EntrySheet';

export function RateAndReviewScreen({
  route,
  navigation,
}: ScreenProps<'RateAndReview'>) {
  const {t} = useTranslation();
  return (
    <DiarySheetLoader
      title={t('diary.rateAndReview')}
      productionId={route.params.productionId}
      onClose={() => navigation.goBack()}>
      {sheetProps => <EntrySheet {...sheetProps} />}
    </DiarySheetLoader>
  );
}
