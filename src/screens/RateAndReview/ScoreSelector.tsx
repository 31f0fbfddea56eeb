import {SCORES} from '@bambalina/core/diary/fields';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {Touchable} from '../../components/Touchable';
import {colors, glass, radii, sizes, spacing} from '../../styles/theme';

const ScoreTile = memo(function ScoreTile({
  score,
  isSelected,
  onSelect,
}: {
  score: number;
  isSelected: boolean;
  onSelect: (score: number) => void;
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(score)}
      style={[styles.tile, isSelected && styles.selected]}>
      <AppText variant="heading" color={isSelected ? 'inverse' : 'primary'}>
        {score}
      </AppText>
    </Touchable>
  );
});

interface ScoreSelectorProps {
  value: number | null;
  onChange: (score: number) => void;
  onClear: () => void;
}

export const ScoreSelector = memo(function ScoreSelector({
  value,
  onChange,
  onClear,
}: ScoreSelectorProps) {
  const {t} = useTranslation();
  const label = t('diary.yourScore');
  return (
    <Field
      label={label}
      labelAccessory={
        value !== null && (
          <Button
            variant="link"
            label={t('diary.clearRating')}
            onPress={onClear}
            style={styles.clearButton}
          />
        )
      }>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {SCORES.map(score => (
          <ScoreTile
            key={score}
            score={score}
            isSelected={score === value}
            onSelect={onChange}
          />
        ))}
      </View>
    </Field>
  );
});

const styles = StyleSheet.create({
  // Overlaps the gaps around the label, so the tiles stay put when it appears.
  clearButton: {
    marginTop: -spacing.lg,
    marginBottom: -spacing.xs,
    paddingTop: 20,
    paddingHorizontal: 0,
  },
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    ...glass,
    flexGrow: 1,
    // More than a sixth, so that a row holds five tiles at any width.
    flexBasis: '17%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.field,
  },
  selected: {backgroundColor: colors.selected},
});
