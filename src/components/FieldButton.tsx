import {layout} from '../styles/layout';
import {fieldBox} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface FieldButtonProps {
  label: string;
  icon: IconName;
  valueLabel: string | undefined;
  placeholder: string;
  /** For a picker that opens in place. */
  isExpanded?: boolean;
  onPress: () => void;
}

/** The box of a field whose value is picked rather than typed. */
export function FieldButton({
  label,
  icon,
  valueLabel,
  placeholder,
  isExpanded,
  onPress,
}: FieldButtonProps) {
  const text = valueLabel ?? placeholder;
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[layout.row, fieldBox]}>
      <Icon name={icon} />
      <AppText color={valueLabel ? 'primary' : 'muted'} style={layout.fill}>
        {text}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  );
}
