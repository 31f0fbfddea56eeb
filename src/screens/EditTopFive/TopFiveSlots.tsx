import type {Card} from '@bambalina/core/catalogue/production';
import {TOP_FIVE_SIZE} from '@bambalina/core/diary/topFive';
import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {layout} from '../../styles/layout';
import {colors, radii, spacing} from '../../styles/theme';
import {moveItem} from './moveItem';
import {TopFiveRow} from './TopFiveRow';

const MIN_SLOT_HEIGHT = 104;
const SLOT_INDEXES = Array.from({length: TOP_FIVE_SIZE}, (_, index) => index);

interface TopFiveSlotsProps {
  productions: Card[];
  onChange: (productions: Card[]) => void;
  onAdd: () => void;
}

export function TopFiveSlots({
  productions,
  onChange,
  onAdd,
}: TopFiveSlotsProps) {
  const {t} = useTranslation();
  const slotHeight =
    MIN_SLOT_HEIGHT * Math.max(useWindowDimensions().fontScale, 1);
  const orderedIds = useSharedValue(productions.map(({id}) => id));
  useLayoutEffect(() => {
    orderedIds.set(productions.map(({id}) => id));
  }, [orderedIds, productions]);

  return (
    <View style={layout.row}>
      <View aria-hidden>
        {SLOT_INDEXES.map(index => (
          <View key={index} style={[styles.slot, {height: slotHeight}]}>
            <AppText
              variant="title"
              color={index < productions.length ? 'primary' : 'muted'}
              centered>
              {index + 1}
            </AppText>
          </View>
        ))}
      </View>
      <View style={layout.fill}>
        <View role="list" style={{height: productions.length * slotHeight}}>
          {productions.map((production, index) => (
            <TopFiveRow
              key={production.id}
              production={production}
              index={index}
              rowCount={productions.length}
              slotHeight={slotHeight}
              orderedIds={orderedIds}
              onMove={toIndex =>
                onChange(moveItem(productions, production, toIndex))
              }
              onRemove={() =>
                onChange(productions.filter(other => other !== production))
              }
            />
          ))}
        </View>
        {SLOT_INDEXES.slice(productions.length).map(index => (
          <View key={index} style={[styles.slot, {height: slotHeight}]}>
            <Button
              variant="link"
              icon="plus"
              label={t('topFive.add')}
              onPress={onAdd}
              style={styles.addButton}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {justifyContent: 'center', paddingVertical: spacing.xs},
  addButton: {
    flex: 1,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
});
