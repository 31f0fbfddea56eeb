import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Field, type FieldProps} from '../../components/Field';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {layout} from '../../styles/layout';
import {fieldBox} from '../../styles/theme';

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
  const text = valueLabel ?? t(isLoading ? 'common.loading' : 'common.choose');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[layout.row, styles.box]}>
        <Icon name={icon} />
        <AppText color={valueLabel ? 'primary' : 'muted'} style={layout.fill}>
          {text}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({box: fieldBox});
