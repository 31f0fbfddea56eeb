import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import {colors} from '../../styles/theme';
import type {DateTimePickerProps} from '../Device';

/** Carries a time of day. No time zone changes its offset on this date. */
const REFERENCE_DATE = '2024-01-15';

const VALUE_FORMATS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

/** Converts between the port's strings and dates in the phone's time zone. */
function toNativeProps({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps) {
  return {
    mode,
    value: parseISO(
      mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`,
    ),
    minimumDate: minimumDate ? parseISO(`${minimumDate}T00:00`) : undefined,
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(lightFormat(date, VALUE_FORMATS[mode])),
  };
}

function InlinePicker(props: DateTimePickerProps) {
  // UIDatePicker emits no event for the value that it starts on, so an empty
  // field could not otherwise be set to that value.
  const selectInitialValue = useEffectEvent(() => props.onChange(props.value));
  useEffect(() => {
    selectInitialValue();
  }, []);

  return (
    <NativeDateTimePicker
      {...toNativeProps(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant="dark"
      accentColor={colors.violet}
      accessibilityLabel={props.accessibilityLabel}
    />
  );
}

/** Uses the imperative API: the component resets the dialog whenever a callback changes. */
function DialogPicker(props: DateTimePickerProps) {
  const {mode, onChange, onClose} = props;

  function selectValue(value: string) {
    onClose();
    onChange(value);
  }

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toNativeProps({...props, onChange: selectValue}),
      is24Hour: uses24HourClock(),
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function DateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? (
    <DialogPicker {...props} />
  ) : (
    <InlinePicker {...props} />
  );
}
