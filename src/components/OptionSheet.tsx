import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {colors, radii, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Sheet} from './Sheet';
import {Touchable} from './Touchable';

export interface OptionSheetProps<Value> {
  title: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single choice. Choosing closes the sheet. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  function selectOption(selectedValue: Value) {
    onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              aria-label={option.label}
              onPress={() => selectOption(option.value)}
              style={[
                layout.row,
                styles.option,
                isSelected && styles.selected,
              ]}>
              <AppText bold={isSelected} style={layout.fill}>
                {option.label}
              </AppText>
              {isSelected && <Icon name="check" color="link" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  selected: {backgroundColor: colors.glass},
});
