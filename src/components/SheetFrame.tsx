import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDevice} from '../device/DeviceContext';
import {useLayout} from '../hooks/useLayout';
import {layout} from '../styles/layout';
import {
  colors,
  durations,
  glass,
  MAX_COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../styles/theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

const SLIDE_IN = {
  animationName: {
    from: {transform: [{translateY: 32}]},
    to: {transform: [{translateY: 0}]},
  },
  animationDuration: durations.sheet,
  animationTimingFunction: 'ease-out',
} as const;

export interface SheetFrameProps {
  title: string;
  onClose: () => void;
  /** Stays in view under the scrolling body, above the keyboard. */
  footer?: ReactNode;
  /** Makes the sheet full height and leaves scrolling to a virtualized list. */
  hasOwnList?: boolean;
  children: ReactNode;
}

/** The look of a sheet. A route renders it directly; anything else uses `Sheet`. */
export function SheetFrame({
  title,
  onClose,
  footer,
  hasOwnList,
  children,
}: SheetFrameProps) {
  const {t} = useTranslation();
  const {BlurView} = useDevice();
  const {isTablet} = useLayout();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, isTablet && styles.centered]}>
      <BlurView style={StyleSheet.absoluteFill} amount={16} />
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          hasOwnList && layout.fill,
          {
            marginTop: insets.top + spacing.sm,
            marginBottom: Math.max(insets.bottom, 12),
          },
          !isMotionReduced && SLIDE_IN,
        ]}>
        <View style={[styles.surface, layout.row, styles.titlePill]}>
          <AppText
            role="heading"
            variant="section"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={layout.fill}>
            {title}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <View style={[styles.surface, styles.body, hasOwnList && layout.fill]}>
          {hasOwnList ? (
            <View style={[styles.content, layout.fill]}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 12,
  },
  centered: {justifyContent: 'center'},
  scrim: {backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    gap: spacing.sm,
  },
  surface: {
    ...glass,
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
  },
  titlePill: {padding: spacing.sm, paddingLeft: 20},
  body: {flexShrink: 1, overflow: 'hidden'},
  content: {gap: spacing.md, padding: spacing.md},
  footer: {gap: spacing.xs, padding: spacing.md, paddingTop: spacing.sm},
});
