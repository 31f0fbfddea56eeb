// Hermes lacks Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import notifee from '@notifee/react-native';
import {useState} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeDevice} from './src/device/native/createNativeDevice';
import {handleNotificationEvent} from './src/device/native/notifications';

/** The props are build settings, passed by MainActivity.kt and SceneDelegate.swift. */
function Root({serverUrl, instagramAppId}) {
  const [device] = useState(() =>
    createNativeDevice({serverUrl, instagramAppId}),
  );
  return <App device={device} apiUrl={serverUrl} />;
}

notifee.onBackgroundEvent(handleNotificationEvent);
notifee.onForegroundEvent(handleNotificationEvent);
AppRegistry.registerComponent(appName, () => Root);
