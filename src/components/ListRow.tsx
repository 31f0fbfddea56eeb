import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {sizes, type TextColor} from '../styles/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface ListRowProps extends TouchableProps {
  icon: IconName;
  label: string;
  description?: string;
  color?: TextColor;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

/** A tappable row of a menu or a settings group. */
export function ListRow({
  icon,
  label,
  description,
  color,
  accessory,
  style,
  ...touchableProps
}: ListRowProps) {
  return (
    <Touchable {...touchableProps} style={[layout.row, styles.row, style]}>
      <Icon name={icon} size={22} color={color ?? 'secondary'} />
      <View style={layout.fill}>
        <AppText color={color} bold>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        )}
      </View>
      {accessory === undefined ? (
        <Icon name="chevron-right" color="muted" />
      ) : (
        accessory
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: 12, minHeight: sizes.button, paddingVertical: 12},
});
