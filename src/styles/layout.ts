import {StyleSheet} from 'react-native';
import {glass, radii, sizes, spacing} from './theme';

export const layout = StyleSheet.create({
  fill: {flex: 1},
  shrink: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  /** A label and its control, which moves under it when both do not fit. */
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stack: {gap: spacing.md},
  centered: {flexGrow: 1, justifyContent: 'center'},
  header: {paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm},
  card: {...glass, borderRadius: radii.card, padding: spacing.md},
  listCard: {...glass, borderRadius: radii.card, padding: 12},
  /** Centres a bar over the screen, and lets touches beside it through. */
  floating: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  gutter: {paddingHorizontal: sizes.gutter},
});
