import {useTranslation} from 'react-i18next';
import {Field, type FieldProps} from '../../components/Field';
import {FieldButton} from '../../components/FieldButton';
import {type IconName} from '../../components/Icon';

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  valueLabel: string | undefined;
  isLoading: boolean;
  onPress: () => void;
}

export function PickerField({
  icon,
  valueLabel,
  isLoading,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const {t} = useTranslation();

  return (
    <Field {...fieldProps}>
      <FieldButton
        label={fieldProps.label}
        icon={icon}
        valueLabel={valueLabel}
        placeholder={t(isLoading ? 'common.loading' : 'common.choose')}
        onPress={onPress}
      />
    </Field>
  );
}
