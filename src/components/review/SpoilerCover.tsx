import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {colors, radii, spacing, textColors} from '../../styles/theme';
import {AppText} from '../AppText';
import {Button} from '../Button';

const BLUR_AMOUNT = 6;

/** Blurs placeholder text, so neither a screen reader nor a failed blur reveals the review. */
export function SpoilerCover({onReveal}: {onReveal: () => void}) {
  const {t} = useTranslation();
  const {BlurView} = useDevice();
  return (
    <View style={styles.cover}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <AppText color="secondary" style={styles.placeholder}>
          {t('reviews.spoilerPlaceholder')}
        </AppText>
      </View>
      <BlurView amount={BLUR_AMOUNT} style={StyleSheet.absoluteFill} />
      <Button
        icon="eye-outline"
        label={t('reviews.showSpoiler')}
        onPress={onReveal}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 72,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  placeholder: {
    padding: spacing.xs,
    // Android's BlurView is only a scrim, so there the text is drawn as its own shadow.
    ...Platform.select({
      android: {
        color: 'rgba(255, 255, 255, 0)',
        textShadowColor: textColors.secondary,
        textShadowRadius: 3 * BLUR_AMOUNT,
      },
    }),
  },
  button: {
    borderColor: colors.outline,
    borderTopColor: colors.outline,
    borderBottomColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
