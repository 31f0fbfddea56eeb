import type {CurrentUser} from '@bambalina/core/accounts/user';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {ErrorText} from '../../components/ErrorText';
import {useChangeAvatar} from '../../hooks/useAccount';
import {useDescribeError} from '../../hooks/useDescribeError';
import {layout} from '../../styles/layout';

export function AvatarEditor({user}: {user: CurrentUser}) {
  const {t} = useTranslation();
  const describeError = useDescribeError();
  const {mutate: changeAvatar, isPending, error} = useChangeAvatar();
  const hasPhoto = user.avatarUrl !== null;
  return (
    <View style={[layout.stack, styles.editor]}>
      <Avatar user={user} size={104} />
      <View style={[layout.row, styles.actions]}>
        <Button
          icon="image-outline"
          label={t(
            hasPhoto
              ? 'settings.profile.changePhoto'
              : 'settings.profile.addPhoto',
          )}
          isBusy={isPending}
          onPress={() => changeAvatar('pick')}
        />
        {hasPhoto && (
          <Button
            variant="danger"
            label={t('settings.profile.removePhoto')}
            disabled={isPending}
            onPress={() => changeAvatar('remove')}
          />
        )}
      </View>
      {error && <ErrorText message={describeError(error)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {alignItems: 'center'},
  actions: {flexWrap: 'wrap', justifyContent: 'center'},
});
