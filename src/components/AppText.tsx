import {StyleSheet, Text, type TextProps} from 'react-native';
import {fonts, textColors, typography, type TextColor} from '../styles/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: TextColor;
  bold?: boolean;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'primary',
  bold,
  centered,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        {color: textColors[color]},
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  bold: {fontFamily: fonts.semiBold},
  centered: {textAlign: 'center'},
});
