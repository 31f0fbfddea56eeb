import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {colors, radii, spacing} from '../../styles/theme';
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
  placeholder: {padding: spacing.xs},
  button: {
    borderColor: colors.outline,
    borderTopColor: colors.outline,
    borderBottomColor: colors.outline,
    backgroundColor: colors.surface,
  },
});
