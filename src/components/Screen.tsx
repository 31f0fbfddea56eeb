import {type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {layout} from '../styles/layout';
import {colors, washes, type Wash} from '../styles/theme';
import {GradientFill} from './GradientFill';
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
      <GradientFill
        direction="vertical"
        stops={[
          {...wash, offset: 0},
          {...wash, offset: 1, opacity: 0},
        ]}
        style={styles.wash}
      />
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

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  wash: {height: 420},
});
