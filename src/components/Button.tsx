import {ActivityIndicator, StyleSheet} from 'react-native';
import {layout} from '../styles/layout';
import {
  colors,
  glass,
  radii,
  sizes,
  spacing,
  textColors,
  type TextColor,
} from '../styles/theme';
import {AppText} from './AppText';
import {GradientFill} from './GradientFill';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const LABEL_COLORS = {
  /** The gradient pill: one per screen. */
  primary: 'primary',
  glass: 'primary',
  selected: 'inverse',
  link: 'link',
  danger: 'danger',
} satisfies Record<string, TextColor>;

const BRAND_GRADIENT = [
  {offset: 0, color: colors.gradientStart},
  {offset: 1, color: colors.gradientEnd},
];

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'glass',
  icon,
  trailingIcon,
  isBusy,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      disabled={disabled || isBusy}
      style={[styles.button, variantStyles[variant], style]}>
      {variant === 'primary' && (
        <GradientFill
          direction="horizontal"
          stops={BRAND_GRADIENT}
          style={styles.gradient}
        />
      )}
      {isBusy && <ActivityIndicator aria-hidden color={textColors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText
        variant={variant === 'primary' ? 'heading' : 'label'}
        color={color}
        bold
        centered
        style={layout.shrink}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  gradient: {borderRadius: radii.pill},
});

const variantStyles = StyleSheet.create({
  primary: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.gradientStart,
    boxShadow: '0 8px 24px rgba(147, 51, 234, 0.3)',
  },
  glass,
  selected: {backgroundColor: colors.selected},
  link: {},
  danger: {},
});
