import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {PendingMark} from '../../components/PendingMark';
import {ProductionRow} from '../../components/ProductionRow';
import {ScoreBadge} from '../../components/ScoreBadge';
import {sizes, spacing} from '../../styles/theme';

interface DiaryRowProps extends ComponentProps<typeof ProductionRow> {
  isPending: boolean;
  score?: number | null;
  action?: ComponentProps<typeof IconButton>;
}

/** `action` is the row's sibling, because a screen reader skips a nested button. */
export function DiaryRow({
  isPending,
  score = null,
  action,
  ...rowProps
}: DiaryRowProps) {
  return (
    <View style={styles.container}>
      <ProductionRow
        {...rowProps}
        style={action && styles.rowWithAction}
        trailing={
          <View style={styles.marks}>
            <ScoreBadge score={score} />
            {isPending && <PendingMark />}
          </View>
        }
      />
      {action && (
        <IconButton
          variant="plain"
          color="muted"
          {...action}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {justifyContent: 'center', marginVertical: sizes.cardGap / 2},
  rowWithAction: {paddingRight: sizes.touchTarget},
  marks: {alignItems: 'center', gap: spacing.xs},
  action: {position: 'absolute', right: 0},
});
