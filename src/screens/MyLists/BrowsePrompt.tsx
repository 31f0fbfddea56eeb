import {useTranslation} from 'react-i18next';
import {EmptyState, type EmptyStateProps} from '../../components/EmptyState';
import {useAppNavigation} from '../../navigation/routes';

export function BrowsePrompt(props: Omit<EmptyStateProps, 'action'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      {...props}
      action={{
        label: t('lists.browse'),
        onPress: () => navigation.navigate('Tabs', {screen: 'Listings'}),
      }}
    />
  );
}
