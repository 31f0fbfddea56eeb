import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Section} from '../../components/Section';
import {layout} from '../../styles/layout';
import {colors, radii, spacing} from '../../styles/theme';

const MAX_BAR_HEIGHT = 88;
/** Twelve labels share one row, so they cannot grow as far as other text. */
const MAX_FONT_SCALE = 1.3;

interface ColumnChartProps {
  title: string;
  note?: string;
  color: string;
  /** `description` is what a screen reader says for the column. */
  columns: {label: string; description: string; count: number}[];
}

export function ColumnChart({title, note, color, columns}: ColumnChartProps) {
  const maxCount = Math.max(1, ...columns.map(({count}) => count));
  return (
    <Section
      title={title}
      action={
        note !== undefined && (
          <AppText variant="label" color="secondary">
            {note}
          </AppText>
        )
      }>
      <View style={[layout.card, styles.chart]}>
        {columns.map(({label, description, count}) => (
          <View
            key={description}
            accessible
            role="img"
            aria-label={description}
            style={styles.column}>
            {count > 0 && (
              <AppText
                variant="caption"
                bold
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {count}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                count > 0 && {
                  height: (MAX_BAR_HEIGHT * count) / maxCount,
                  backgroundColor: color,
                },
              ]}
            />
            <AppText
              variant="caption"
              color="secondary"
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', padding: 12},
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: {
    width: '70%',
    minHeight: 4,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.glassRaised,
  },
});
