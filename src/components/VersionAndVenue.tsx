import type {Card} from '@bambalina/core/catalogue/production';
import {StyleSheet, View} from 'react-native';
import {useHasLargeText} from '../hooks/useHasLargeText';
import {layout} from '../styles/layout';
import {radii, textColors} from '../styles/theme';
import {AppText} from './AppText';

const GAP = 12;
const DOT_SIZE = 2;

/** One line when both fit. Otherwise the venue wraps whole, and its dot is clipped. */
export function VersionAndVenue({production}: {production: Card}) {
  const lineCount = useHasLargeText() ? 2 : 1;
  return (
    <View style={styles.lines}>
      <AppText
        variant="caption"
        color="secondary"
        numberOfLines={lineCount}
        style={layout.shrink}>
        {production.versionLabel}
      </AppText>
      <View style={layout.shrink}>
        <View style={styles.dot} />
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {production.venue.name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: GAP,
    overflow: 'hidden',
  },
  dot: {
    position: 'absolute',
    top: '50%',
    left: -(GAP + DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: textColors.secondary,
  },
});
