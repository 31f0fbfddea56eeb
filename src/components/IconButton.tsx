import {StyleSheet} from 'react-native';
import {glass, radii, sizes, type TextColor} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: TextColor;
  variant?: 'glass' | 'plain';
}

export function IconButton({
  icon,
  label,
  color,
  variant = 'glass',
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, variant === 'glass' && styles.glass, style]}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  glass,
});
