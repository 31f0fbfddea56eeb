import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {useDevice} from '../device/DeviceContext';
import {useServices} from '../hooks/useServices';
import {colors} from '../styles/theme';
import {createLinking} from './linking';
import {StackNavigator} from './StackNavigator';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.violet,
    background: colors.background,
  },
};

export function AppNavigator() {
  const {apiUrl} = useServices();
  const {hideSplashScreen} = useDevice();
  const linking = useMemo(() => createLinking(apiUrl), [apiUrl]);
  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={linking}
      documentTitle={{enabled: false}}
      onReady={hideSplashScreen}>
      <StackNavigator />
    </NavigationContainer>
  );
}
