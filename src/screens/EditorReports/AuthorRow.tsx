import type {PublicUser} from '@bambalina/core/accounts/user';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {PersonLink} from '../../components/people/PersonLink';
import {useModerationActions} from '../../hooks/useModeration';
import {layout} from '../../styles/layout';

interface AuthorRowProps {
  user: PublicUser;
  isSuspended: boolean;
}

/** An account, with the button that suspends it or lifts its suspension. */
export function AuthorRow({user, isSuspended}: AuthorRowProps) {
  const {t} = useTranslation();
  const actions = useModerationActions();
  const availableAction = isSuspended ? 'liftSuspension' : 'suspendUser';
  const [actionToConfirm, setActionToConfirm] = useState<
    typeof availableAction | null
  >(null);
  return (
    <View style={[layout.row, styles.row]}>
      <View style={styles.person}>
        <PersonLink user={user} />
      </View>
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
  person: {flex: 1, flexDirection: 'row', minWidth: 140},
});
