import type {Notification} from '@bambalina/core/notifications/notification';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {Poster} from '../../components/poster/Poster';
import {ReviewText} from '../../components/review/ReviewText';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {useMarkNotificationsRead} from '../../hooks/useNotifications';
import {useNow} from '../../hooks/useNow';
import {useToast} from '../../hooks/useToast';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {colors, glass, radii, spacing} from '../../styles/theme';

const AVATAR_SIZE = 44;
const POSTER_WIDTH = 36;
const EXCERPT_LENGTH = 120;

function describeEvent({type, actor, review}: Notification, t: TFunction) {
  const name = actor.displayName;
  if (type === 'follow') {
    return t('notifications.follow', {name});
  }
  return review
    ? t('notifications.like', {name, title: review.production.title})
    : t('notifications.likeOfRemovedReview', {name});
}

export function NotificationRow({notification}: {notification: Notification}) {
  const {id, type, actor, read, createdAt, review} = notification;
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {showToast} = useToast();
  const markRead = useMarkNotificationsRead();
  const relativeTime = useFormatter().formatRelativeTime(createdAt, useNow());
  const sentence = describeEvent(notification, t);
  const label = `${sentence}. ${relativeTime}`;

  function openNotification() {
    if (!read) {
      markRead.mutate({id});
    }
    if (type === 'follow') {
      navigation.push('User', {userId: actor.id});
    } else if (review?.reviewText) {
      navigation.push('Review', {reviewId: review.id});
    } else {
      showToast({message: t('notifications.reviewGone')});
    }
  }

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={read ? label : t('notifications.unread', {label})}
        onPress={openNotification}
        style={[layout.row, styles.summary]}>
        <View>
          <Avatar user={actor} size={AVATAR_SIZE} />
          <View style={styles.typeBadge}>
            {type === 'follow' ? (
              <Icon name="account-plus" size={14} color="link" />
            ) : (
              <Icon name="heart" size={13} color="danger" />
            )}
          </View>
        </View>
        <View style={layout.fill}>
          <AppText bold={!read} color={read ? 'secondary' : 'primary'}>
            {sentence}
          </AppText>
          <View style={layout.row}>
            {!read && <View style={styles.unreadDot} />}
            <AppText variant="caption" color="muted" style={layout.shrink}>
              {relativeTime}
            </AppText>
          </View>
        </View>
        {review && (
          <Poster production={review.production} width={POSTER_WIDTH} />
        )}
      </Touchable>
      {review?.reviewText && (
        <View style={styles.excerpt}>
          <ReviewText entry={review} excerptLength={EXCERPT_LENGTH} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {...glass, borderRadius: radii.card},
  summary: {gap: spacing.md, padding: spacing.md},
  typeBadge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.sm,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.violet,
  },
  excerpt: {
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
});
