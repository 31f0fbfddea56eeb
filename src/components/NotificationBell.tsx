import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useUnreadCount} from '../hooks/useNotifications';
import {useRunSignedIn} from '../hooks/useSession';
import {useAppNavigation} from '../navigation/routes';
import {colors, radii, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

const MAX_BADGE_COUNT = 99;
const BADGE_SIZE = 20;

export function NotificationBell() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const runSignedIn = useRunSignedIn();
  const count = useUnreadCount();
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          count > 0
            ? t('notifications.bellWithUnread', {count})
            : t('notifications.title')
        }
        onPress={() => runSignedIn(() => navigation.navigate('Notifications'))}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="tab" bold allowFontScaling={false}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.gradientEnd,
    pointerEvents: 'none',
  },
});
