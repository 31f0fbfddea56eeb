import {useWindowDimensions} from 'react-native';
import {MAX_COMPACT_FONT_SCALE} from '../styles/theme';

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
