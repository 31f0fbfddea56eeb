import type {Card} from '@bambalina/core/catalogue/production';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {ProductionSummary} from '../../components/ProductionRow';
import {Sheet} from '../../components/Sheet';
import {Touchable} from '../../components/Touchable';
import {layout} from '../../styles/layout';
import {colors, sizes, spacing} from '../../styles/theme';
import {useRowDrag, type RowDragOptions} from './useRowDrag';

const MOVES = [
  {name: 'moveUp', icon: 'arrow-up', offset: -1},
  {name: 'moveDown', icon: 'arrow-down', offset: 1},
] as const;

interface TopFiveRowProps extends RowDragOptions {
  production: Card;
  onRemove: () => void;
}

/** The equivalents of a drag are the menu that a tap opens, and screen-reader actions. */
export function TopFiveRow({
  production,
  onRemove,
  ...dragOptions
}: TopFiveRowProps) {
  const {t} = useTranslation();
  const {gesture, animatedStyle} = useRowDrag(production.id, dragOptions);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {index, rowCount, slotHeight, onMove} = dragOptions;
  const name = `${production.title}, ${production.versionLabel}`;
  const moves = MOVES.filter(
    ({offset}) => index + offset >= 0 && index + offset < rowCount,
  );

  function runMove(moveName: string) {
    const offset = moves.find(move => move.name === moveName)?.offset ?? 0;
    setIsMenuOpen(false);
    onMove(index + offset);
  }

  return (
    <Animated.View
      role="listitem"
      style={[styles.slot, {height: slotHeight}, animatedStyle]}>
      <View style={[layout.card, styles.card]}>
        <Touchable
          aria-label={t('topFive.reorder', {name, position: index + 1})}
          accessibilityActions={moves.map(move => ({
            name: move.name,
            label: t(`topFive.${move.name}`),
          }))}
          onAccessibilityAction={event => runMove(event.nativeEvent.actionName)}
          onPress={() => setIsMenuOpen(moves.length > 0)}
          style={[layout.row, layout.fill]}>
          <ProductionSummary production={production} />
        </Touchable>
        <IconButton
          variant="plain"
          icon="close"
          color="muted"
          label={t('topFive.remove', {name})}
          onPress={onRemove}
        />
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('topFive.drag', {name})}
            style={styles.handle}>
            <Icon name="drag-horizontal-variant" size={22} />
          </View>
        </GestureDetector>
      </View>
      {isMenuOpen && (
        <Sheet title={name} onClose={() => setIsMenuOpen(false)}>
          {moves.map(move => (
            <Button
              key={move.name}
              icon={move.icon}
              label={t(`topFive.${move.name}`)}
              onPress={() => runMove(move.name)}
            />
          ))}
        </Sheet>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: {position: 'absolute', left: 0, right: 0, paddingVertical: spacing.xs},
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingLeft: 12,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
});
