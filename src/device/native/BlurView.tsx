import {BlurView as NativeBlurView} from '@react-native-community/blur';
import {Platform, StyleSheet, View} from 'react-native';
import {colors} from '../../styles/theme';
import type {BlurViewProps} from '../Device';

/**
 * Android gets a scrim: the library's view redraws the whole window on every
 * frame there, and crashes when a navigation transition removes a view.
 */
export function BlurView({style, amount}: BlurViewProps) {
  if (Platform.OS === 'android') {
    return <View pointerEvents="none" style={[style, styles.scrim]} />;
  }
  return (
    <NativeBlurView
      pointerEvents="none"
      blurType="dark"
      blurAmount={amount}
      reducedTransparencyFallbackColor={colors.surface}
      style={style}
    />
  );
}

const styles = StyleSheet.create({scrim: {backgroundColor: colors.scrim}});
