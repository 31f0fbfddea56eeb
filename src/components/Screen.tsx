import {useId, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {layout} from '../styles/layout';
import {colors, washes, type Wash} from '../styles/theme';
import {OfflineBanner} from './OfflineBanner';

interface ScreenProps {
  header: ReactNode;
  wash?: Wash;
  children: ReactNode;
}

/** The frame of every screen: wash, safe area, header, offline banner, keyboard avoidance. */
export function Screen({header, wash = washes.teal, children}: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <WashGradient {...wash} />
      <View
        style={[
          layout.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        {header}
        <OfflineBanner />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

function WashGradient({color, opacity}: Wash) {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.wash}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={opacity} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  wash: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 420,
    pointerEvents: 'none',
  },
});
