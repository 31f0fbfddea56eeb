import {Platform} from 'react-native';

/** The Jest preset loads the iOS build of React Native; adapters branch at call time. */
export function setPlatform(os: 'ios' | 'android', apiLevel = 36): void {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
