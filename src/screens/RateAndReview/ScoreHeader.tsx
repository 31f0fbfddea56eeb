import type {Card} from '@bambalina/core/catalogue/production';
import {SCORES} from '@bambalina/core/diary/fields';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProductionSummary} from '../../components/ProductionRow';
import {layout} from '../../styles/layout';

export const ScoreHeader = memo(function ScoreHeader({
  production,
  score,
}: {
  production: Card;
  score: number | null;
}) {
  return (
    <View style={layout.row}>
      <ProductionSummary production={production} />
      <View aria-hidden style={styles.score}>
        <AppText
          variant="title"
          color={score === null ? 'muted' : 'score'}
          allowFontScaling={false}
          style={styles.numeral}>
          {score ?? '–'}
        </AppText>
        <AppText variant="label" color="secondary">
          / {SCORES.length}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  score: {flexDirection: 'row', alignItems: 'baseline', gap: 2},
  numeral: {fontSize: 44, lineHeight: 52},
});
