import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import type {DateTimePickerProps} from '../device/Device';
import {useDevice} from '../device/DeviceContext';
import {useFormatter} from '../hooks/useFormatter';
import {layout} from '../styles/layout';
import {fieldBox} from '../styles/theme';
import {AppText} from './AppText';
import {Field, type FieldProps} from './Field';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface DateTimeFieldProps
  extends
    FieldProps,
    Pick<
      DateTimePickerProps,
      'mode' | 'minimumDate' | 'maximumDate' | 'onChange'
    > {
  value: string | null;
  /** Where the picker starts while `value` is null. */
  defaultValue: string;
  placeholder?: string;
}

export function DateTimeField({
  mode,
  value,
  defaultValue,
  placeholder,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const {t} = useTranslation();
  const {DateTimePicker} = useDevice();
  const {formatDate, formatTime} = useFormatter();
  const [isPicking, setIsPicking] = useState(false);

  function describeValue(): string {
    if (value === null) {
      return placeholder ?? t('common.choose');
    }
    return mode === 'date' ? formatDate(value, 'full') : formatTime(value);
  }

  function togglePicker() {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${describeValue()}`}
        aria-expanded={isPicking}
        onPress={togglePicker}
        style={[layout.row, styles.box]}>
        <Icon
          name={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        />
        <AppText
          color={value === null ? 'muted' : 'primary'}
          style={layout.fill}>
          {describeValue()}
        </AppText>
        <Icon name={isPicking ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isPicking && (
        <DateTimePicker
          mode={mode}
          value={value ?? defaultValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          accessibilityLabel={fieldProps.label}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({box: fieldBox});
