import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useIsKeyboardVisible} from '../hooks/useIsKeyboardVisible';
import {useLayout} from '../hooks/useLayout';
import {useServices} from '../hooks/useServices';
import {layout} from '../styles/layout';
import {colors, radii, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Button} from './Button';

const TOAST_DURATION_MS = 6000;

export function ToastHost() {
  const {stores} = useServices();
  const toast = useStore(stores.toast, state => state.toast);
  const insets = useSafeAreaInsets();
  const {tabBottomPadding} = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => stores.toast.setState({toast: null}),
      TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, stores]);

  if (!toast) {
    return null;
  }

  function runAction() {
    stores.toast.setState({toast: null});
    toast?.action?.onPress();
  }

  const position = isKeyboardVisible
    ? {top: insets.top + spacing.sm}
    : {bottom: tabBottomPadding - spacing.md};
  return (
    <View style={[layout.floating, position]}>
      <View
        role="alert"
        style={[layout.row, styles.toast, !toast.action && styles.passive]}>
        <AppText variant="label" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.action && (
          <Button
            variant="link"
            label={toast.action.label}
            onPress={runAction}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  passive: {pointerEvents: 'none'},
  message: {flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: 12},
});
