import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {canConnect} from '../canConnect';
import type {Device} from '../Device';
import {BlurView} from './BlurView';
import {cardCapture} from './cardCapture';
import {createConnectivity} from './connectivity';
import {DateTimePicker} from './DateTimePicker';
import {keystore} from './keystore';
import {locale} from './locale';
import {createNotifications} from './notifications';
import {passkeys} from './passkeys';
import {photoLibrary} from './photoLibrary';
import {pickers} from './pickers';
import {RemoteImage} from './RemoteImage';
import {createSharing} from './sharing';

interface BuildSettings {
  serverUrl: string;
  /** Empty when the build has none. */
  instagramAppId: string;
}

export function createNativeDevice({
  serverUrl,
  instagramAppId,
}: BuildSettings): Device {
  const storage = createAsyncStorage('bambalina');
  return {
    storage,
    connectivity: createConnectivity(serverUrl),
    keystore,
    locale,
    links: {
      canConnect,
      openUrl: url => Linking.openURL(url),
      openAppSettings: () => Linking.openSettings(),
    },
    passkeys,
    pickers,
    cardCapture,
    sharing: createSharing(instagramAppId),
    photoLibrary,
    notifications: createNotifications(storage),
    hideSplashScreen: () => BootSplash.hide({fade: true}),
    BlurView,
    RemoteImage,
    DateTimePicker,
  };
}
