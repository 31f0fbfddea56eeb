import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {colors, glass, radii, sizes, spacing} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  isSelected: boolean;
  /** A toggle is a checkbox; a menu is a button that opens a sheet. */
  kind?: 'toggle' | 'menu';
  icon?: IconName;
  /** Drops the side padding, for chips that share a row equally. */
  isCompact?: boolean;
}

export function Chip({
  label,
  isSelected,
  kind = 'toggle',
  icon,
  isCompact,
  style,
  ...touchableProps
}: ChipProps) {
  const color = isSelected ? 'inverse' : 'secondary';
  return (
    <Touchable
      aria-label={label}
      {...(kind === 'toggle' && {role: 'checkbox', 'aria-checked': isSelected})}
      {...touchableProps}
      style={[styles.target, style]}>
      <View
        style={[
          styles.pill,
          isSelected && styles.selected,
          isCompact && styles.compact,
        ]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText
          variant="label"
          color={color}
          bold={isSelected}
          numberOfLines={1}
          style={layout.shrink}>
          {label}
        </AppText>
        {kind === 'menu' && (
          <Icon name="chevron-down" size={16} color={color} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    ...glass,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
  },
  selected: {backgroundColor: colors.selected},
  compact: {paddingHorizontal: 0},
});
