import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {DateTimePickerProps} from '../device/Device';
import {useDevice} from '../device/DeviceContext';
import {useFormatter} from '../hooks/useFormatter';
import {Field, type FieldProps} from './Field';
import {FieldButton} from './FieldButton';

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
  const formatValue =
    mode === 'date' ? (date: string) => formatDate(date, 'full') : formatTime;

  function togglePicker() {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
  }

  return (
    <Field {...fieldProps}>
      <FieldButton
        label={fieldProps.label}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        valueLabel={value === null ? undefined : formatValue(value)}
        placeholder={placeholder ?? t('common.choose')}
        isExpanded={isPicking}
        onPress={togglePicker}
      />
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
