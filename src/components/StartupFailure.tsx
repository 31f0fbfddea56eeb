import {resolveLanguage} from '@bambalina/core/text/language';
import {useEffect} from 'react';
import {View} from 'react-native';
import {useDevice} from '../device/DeviceContext';
import {common} from '../i18n/strings/common';
import {layout} from '../styles/layout';
import {EmptyState} from './EmptyState';

/** Shown when the phone's storage cannot be read, before any service exists. */
export function StartupFailure({onRetry}: {onRetry: () => void}) {
  const {locale, hideSplashScreen} = useDevice();
  const strings = common[resolveLanguage(locale.getSettings().languageTag)];
  useEffect(() => {
    void hideSplashScreen();
  }, [hideSplashScreen]);
  return (
    <View style={layout.centered}>
      <EmptyState
        art="seat"
        ghost={strings.failedGhost}
        message={strings.unexpectedError}
        action={{label: strings.retry, onPress: onRetry}}
      />
    </View>
  );
}
