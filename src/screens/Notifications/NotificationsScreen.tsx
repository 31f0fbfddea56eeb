import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SignInPrompt} from '../../components/SignInPrompt';
import {StackHeader} from '../../components/StackHeader';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadCount,
} from '../../hooks/useNotifications';
import {useUserId} from '../../hooks/useSession';
import {useToast} from '../../hooks/useToast';
import {useAppNavigation} from '../../navigation/routes';
import {NotificationRow} from './NotificationRow';
import {PushOffer} from './PushOffer';

export function NotificationsScreen() {
  const {t} = useTranslation();
  const userId = useUserId();
  if (userId === null) {
    return (
      <Screen header={<StackHeader title={t('notifications.title')} />}>
        <SignInPrompt
          art="mask"
          ghost={t('notifications.ghost')}
          message={t('notifications.guest')}
        />
      </Screen>
    );
  }
  return <NotificationList />;
}

function NotificationList() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useNotifications();
  const hasUnread = useUnreadCount() > 0 || query.data?.some(({read}) => !read);
  return (
    <Screen
      header={
        <StackHeader
          title={t('notifications.title')}
          action={hasUnread && <MarkAllReadButton />}
        />
      }>
      <PagedList
        query={query}
        header={<PushOffer />}
        renderItem={notification => (
          <NotificationRow notification={notification} />
        )}
        emptyState={
          <EmptyState
            art="mask"
            ghost={t('notifications.ghost')}
            message={t('notifications.empty')}
            action={{
              label: t('notifications.findPeople'),
              onPress: () => navigation.navigate('FindPeople'),
            }}
          />
        }
      />
    </Screen>
  );
}

function MarkAllReadButton() {
  const {t} = useTranslation();
  const {showError} = useToast();
  const markRead = useMarkNotificationsRead();
  return (
    <IconButton
      icon="check-all"
      label={t('notifications.markAllRead')}
      disabled={markRead.isPending}
      onPress={() => markRead.mutate({}, {onError: showError})}
    />
  );
}
