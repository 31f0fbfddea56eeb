import {SCORES} from '@bambalina/core/diary/fields';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {colors} from '../../styles/theme';

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 24;

export function ScoreHistogram({scoreCounts}: {scoreCounts: number[]}) {
  const {t} = useTranslation();
  const maxCount = Math.max(1, ...scoreCounts);
  const bars = SCORES.map(score => ({
    score,
    count: scoreCounts[score - 1] ?? 0,
  }));
  const summary = bars
    .filter(({count}) => count > 0)
    .map(bar => t('production.scoreCount', bar))
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('production.scoreSpread', {summary})}
      style={styles.histogram}>
      <AppText variant="tab" color="muted" style={styles.axisLabel}>
        1
      </AppText>
      {bars.map(({score, count}) => (
        <View
          key={score}
          style={[
            styles.bar,
            count > 0 && styles.filledBar,
            {
              height: Math.max(
                MIN_BAR_HEIGHT,
                (count / maxCount) * MAX_BAR_HEIGHT,
              ),
            },
          ]}
        />
      ))}
      <AppText variant="tab" color="muted" style={styles.axisLabel}>
        10
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  histogram: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    minHeight: MAX_BAR_HEIGHT,
  },
  axisLabel: {marginHorizontal: 2, marginBottom: -3},
  bar: {width: 8, borderRadius: 1.5, backgroundColor: colors.glassRaised},
  filledBar: {backgroundColor: colors.amber},
});
