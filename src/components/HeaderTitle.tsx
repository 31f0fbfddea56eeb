import type {TextProps} from 'react-native';
import {layout} from '../styles/layout';
import {MAX_COMPACT_FONT_SCALE} from '../styles/theme';
import {AppText} from './AppText';

export function HeaderTitle(textProps: TextProps) {
  return (
    <AppText
      {...textProps}
      variant="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={layout.shrink}
    />
  );
}
