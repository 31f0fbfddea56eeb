import type {PushGateway} from '@bambalina/core/notifications/PushGateway';
import {QueryClientProvider} from '@tanstack/react-query';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {StartupFailure} from './src/components/StartupFailure';
import {ToastHost} from './src/components/ToastHost';
import type {Device} from './src/device/Device';
import {DeviceContext} from './src/device/DeviceContext';
import {useBackgroundSync} from './src/hooks/useBackgroundSync';
import {useDiaryQuery} from './src/hooks/useDiary';
import {ServicesContext} from './src/hooks/useServices';
import {useStartup} from './src/hooks/useStartup';
import {AppNavigator} from './src/navigation/AppNavigator';
import {colors} from './src/styles/theme';

interface AppProps {
  device: Device;
  /** The server's origin, which also serves shared links. */
  apiUrl: string;
  /** Without it, pushes are off and the in-app notification list still fills. */
  push?: PushGateway;
}

export function App({device, apiUrl, push}: AppProps) {
  const {services, hasFailed, retry} = useStartup({device, apiUrl, push});
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <DeviceContext value={device}>
          {hasFailed && <StartupFailure onRetry={retry} />}
          {services && (
            <ServicesContext value={services}>
              <I18nextProvider i18n={services.i18n}>
                <QueryClientProvider client={services.queryClient}>
                  <BackgroundSync />
                  <AppNavigator />
                  <ToastHost />
                </QueryClientProvider>
              </I18nextProvider>
            </ServicesContext>
          )}
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function BackgroundSync() {
  useBackgroundSync();
  // Keeps the diary loaded and current, whichever screen is open.
  useDiaryQuery();
  return null;
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
