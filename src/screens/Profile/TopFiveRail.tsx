import type {Card} from '@bambalina/core/catalogue/production';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Poster} from '../../components/poster/Poster';
import {Touchable} from '../../components/Touchable';
import {useLayout} from '../../hooks/useLayout';
import {useAppNavigation} from '../../navigation/routes';
import {sizes, spacing} from '../../styles/theme';

const NUMERAL_INSET = 40;

export function TopFiveRail({productions}: {productions: Card[]}) {
  const navigation = useAppNavigation();
  const posterWidth = useLayout().isTablet ? 150 : 104;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.content}>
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
  rail: {marginHorizontal: -sizes.gutter},
  content: {
    alignItems: 'flex-start',
    paddingLeft: spacing.sm,
    paddingRight: NUMERAL_INSET,
  },
  item: {paddingLeft: NUMERAL_INSET},
  poster: {marginBottom: spacing.sm},
  // Extends under the next numeral, so that fewer titles wrap.
  titles: {marginRight: spacing.md - NUMERAL_INSET},
  numeral: {
    position: 'absolute',
    left: -NUMERAL_INSET,
    bottom: -12,
    width: 52,
    textAlign: 'center',
    fontSize: 68,
    lineHeight: 76,
  },
});
