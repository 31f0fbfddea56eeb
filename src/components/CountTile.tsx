import {StyleSheet, View} from 'react-native';
import {glass, MAX_COMPACT_FONT_SCALE, radii, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface CountTileProps {
  value: string;
  label: string;
  onPress?: () => void;
}

/** Shares a row equally with its siblings. */
export function CountTile({value, label, onPress}: CountTileProps) {
  const tileProps = {'aria-label': `${value} ${label}`, style: styles.tile};
  const content = (
    <>
      <AppText
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}>
        {value}
      </AppText>
      <AppText
        variant="caption"
        color="secondary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable {...tileProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...tileProps} accessible role="group">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...glass,
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  value: {fontSize: 24, lineHeight: 30},
});
