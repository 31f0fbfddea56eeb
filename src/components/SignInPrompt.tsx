import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../navigation/routes';
import {EmptyScreen} from './EmptyScreen';
import {type EmptyStateProps} from './EmptyState';

/** What a guest sees in place of a screen that needs an account. */
export function SignInPrompt(props: Omit<EmptyStateProps, 'action'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyScreen
      {...props}
      action={{
        label: t('signIn.title'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
