import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../hooks/useServices';
import {useToast} from '../hooks/useToast';
import {useAppNavigation} from './routes';

/** Opens sign-in when the server has refused the session's token. */
export function useSignInAfterExpiry(): void {
  const {stores} = useServices();
  const hasExpired = useStore(stores.session, state => state.hasExpired);
  const navigation = useAppNavigation();
  const {showToast} = useToast();
  const {t} = useTranslation();

  useEffect(() => {
    if (hasExpired) {
      stores.session.setState({hasExpired: false});
      navigation.navigate('SignIn');
      showToast({message: t('signIn.sessionExpired')});
    }
  }, [hasExpired, stores, navigation, showToast, t]);
}
