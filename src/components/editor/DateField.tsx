import {getIn, type FormikValues} from 'formik';
import {useTranslation} from 'react-i18next';
import type {Form} from '../../hooks/useForm';
import {DateTimeField} from '../DateTimeField';
import {FieldAction} from './FieldAction';

interface DateFieldProps {
  form: Form<FormikValues>;
  name:
    | 'openingDate'
    | 'closingDate'
    | 'startsOn'
    | 'endsOn'
    | 'effectiveFrom'
    | 'date';
  /** Where the picker starts while the field is empty. */
  defaultValue: string;
  /** What an empty value means. With it, the date can be cleared. */
  emptyLabel?: string;
  minimumDate?: string;
  maximumDate?: string;
  hint?: string;
}

export function DateField({
  form,
  name,
  emptyLabel,
  ...fieldProps
}: DateFieldProps) {
  const {t} = useTranslation();
  const value: string = getIn(form.values, name);
  const label = t(`editor.fields.${name}`);
  const isClearable = emptyLabel !== undefined && value !== '';
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      label={label}
      labelAccessory={
        isClearable && (
          <FieldAction
            label={t('editor.clear')}
            fieldLabel={label}
            onPress={() => form.setValue(name, '')}
          />
        )
      }
      value={value || null}
      placeholder={emptyLabel}
      error={form.getError(name)}
      onChange={date => form.setValue(name, date)}
    />
  );
}
