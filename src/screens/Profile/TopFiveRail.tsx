import type {Card} from '@bambalina/core/catalogue/production';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Poster} from '../../components/poster/Poster';
import {Touchable} from '../../components/Touchable';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useLayout} from '../../hooks/useLayout';
import {useRailProps} from '../../hooks/useRailProps';
import {useAppNavigation} from '../../navigation/routes';
import {spacing} from '../../styles/theme';

const NUMERAL_INSET = 32;
const ITEM_GAP = 12;

export function TopFiveRail({productions}: {productions: Card[]}) {
  const navigation = useAppNavigation();
  const {isTablet} = useLayout();
  const hasLargeText = useHasLargeText();
  const railProps = useRailProps(ITEM_GAP);
  const posterWidth = isTablet || hasLargeText ? 150 : 104;
  return (
    <ScrollView {...railProps}>
      {productions.map((production, index) => (
        <Touchable
          key={production.id}
          aria-label={`${index + 1}. ${production.title}, ${production.versionLabel}`}
          onPress={() =>
            navigation.push('Production', {productionId: production.id})
          }
          style={[styles.item, {width: posterWidth + NUMERAL_INSET}]}>
          <View style={styles.poster}>
            <Poster production={production} width={posterWidth} />
            <AppText
              variant="title"
              allowFontScaling={false}
              style={styles.numeral}>
              {index + 1}
            </AppText>
          </View>
          <View style={styles.titles}>
            <AppText variant="label" bold numberOfLines={3}>
              {production.title}
            </AppText>
            <AppText variant="caption" color="secondary">
              {production.versionLabel}
            </AppText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  item: {paddingLeft: NUMERAL_INSET},
  poster: {marginBottom: spacing.sm},
  // Extends under the next numeral, so that fewer titles wrap.
  titles: {marginRight: -spacing.md},
  numeral: {
    position: 'absolute',
    left: -NUMERAL_INSET,
    bottom: -12,
    width: 48,
    textAlign: 'center',
    fontSize: 68,
    lineHeight: 76,
  },
});
