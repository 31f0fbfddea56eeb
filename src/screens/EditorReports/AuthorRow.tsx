import type {PublicUser} from '@bambalina/core/accounts/user';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Touchable} from '../../components/Touchable';
import {useModerationActions} from '../../hooks/useModeration';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {sizes} from '../../styles/theme';

interface AuthorRowProps {
  user: PublicUser;
  isSuspended: boolean;
}

/** An account, with the button that suspends it or lifts its suspension. */
export function AuthorRow({user, isSuspended}: AuthorRowProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const actions = useModerationActions();
  const availableAction = isSuspended ? 'liftSuspension' : 'suspendUser';
  const [actionToConfirm, setActionToConfirm] = useState<
    typeof availableAction | null
  >(null);
  return (
    <View style={[layout.row, styles.row]}>
      <Touchable
        onPress={() => navigation.push('User', {userId: user.id})}
        style={[layout.row, styles.profileLink]}>
        <Avatar user={user} size={sizes.touchTarget} />
        <View style={layout.fill}>
          <AppText bold numberOfLines={1}>
            {user.displayName}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            @{user.handle}
          </AppText>
        </View>
      </Touchable>
      <Button
        variant={isSuspended ? 'link' : 'danger'}
        label={t(`moderation.${availableAction}.action`)}
        onPress={() => setActionToConfirm(availableAction)}
      />
      {actionToConfirm && (
        <ConfirmSheet
          title={t(`moderation.${actionToConfirm}.title`)}
          message={t(`moderation.${actionToConfirm}.message`, {
            handle: user.handle,
          })}
          confirmLabel={t(`moderation.${actionToConfirm}.action`)}
          onConfirm={() => actions[actionToConfirm](user.id)}
          onClose={() => setActionToConfirm(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap'},
  profileLink: {flex: 1, minWidth: 150},
});
