import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useLayout} from '../hooks/useLayout';
import {useAppNavigation} from '../navigation/routes';
import {layout} from '../styles/layout';
import {EmptyState, type EmptyStateProps} from './EmptyState';

/** What a guest sees in place of a screen that needs an account. */
export function SignInPrompt(props: Omit<EmptyStateProps, 'action'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {tabBottomPadding} = useLayout();
  return (
    <ScrollView
      contentContainerStyle={[
        layout.centered,
        {paddingBottom: tabBottomPadding},
      ]}>
      <EmptyState
        {...props}
        action={{
          label: t('signIn.title'),
          onPress: () => navigation.navigate('SignIn'),
        }}
      />
    </ScrollView>
  );
}
