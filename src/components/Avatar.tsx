import type {PublicUser} from '@bambalina/core/accounts/user';
import {buildImageUrl} from '@bambalina/core/images/imageUrl';
import {hashText} from '@bambalina/core/text/hashText';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../device/DeviceContext';
import {useServices} from '../hooks/useServices';
import {avatarColors, radii} from '../styles/theme';
import {AppText} from './AppText';

interface AvatarProps {
  user: Pick<PublicUser, 'id' | 'displayName' | 'avatarUrl'>;
  size: number;
}

function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** The initials stay under the photo, so they show while it loads or if it fails. */
export function Avatar({user, size}: AvatarProps) {
  const {RemoteImage} = useDevice();
  const {apiUrl} = useServices();
  const backgroundColor = avatarColors[hashText(user.id) % avatarColors.length];
  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: size, height: size, backgroundColor}]}>
      <AppText
        color="inverse"
        bold
        allowFontScaling={false}
        style={{fontSize: size * 0.38, lineHeight: size * 0.5}}>
        {getInitials(user.displayName)}
      </AppText>
      {user.avatarUrl !== null && (
        <RemoteImage
          uri={buildImageUrl(apiUrl, user.avatarUrl, 'list')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
