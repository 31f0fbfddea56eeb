import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../navigation/routes';
import {useToast} from '../useToast';

export function useLeaveSavedForm(): () => void {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const navigation = useAppNavigation();
  return () => {
    showToast({message: t('editor.saved')});
    navigation.goBack();
  };
}
