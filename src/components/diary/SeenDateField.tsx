import {useTranslation} from 'react-i18next';
import {Chip} from '../Chip';
import {DateTimeField} from '../DateTimeField';

interface SeenDateFieldProps {
  /** Null when the user does not remember. */
  value: string | null;
  /** The date that returns when "I don't remember" is switched off. */
  defaultValue: string;
  today: string;
  onChange: (value: string | null) => void;
}

export function SeenDateField({today, ...fieldProps}: SeenDateFieldProps) {
  const {t} = useTranslation();
  const {value, defaultValue, onChange} = fieldProps;
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      label={t('diary.dateSeen')}
      labelAccessory={
        <Chip
          label={t('diary.forgotDate')}
          isSelected={value === null}
          onPress={() => onChange(value === null ? defaultValue : null)}
        />
      }
      placeholder={t('diary.noDate')}
      maximumDate={today}
    />
  );
}
