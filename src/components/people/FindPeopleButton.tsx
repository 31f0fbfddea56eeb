import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../navigation/routes';
import {IconButton} from '../IconButton';

export function FindPeopleButton() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="account-plus-outline"
      label={t('friends.search.title')}
      onPress={() => navigation.navigate('FindPeople')}
    />
  );
}
