import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {layout} from '../styles/layout';
import {colors, textColors} from '../styles/theme';
import {AppText} from './AppText';

export function Wordmark({fontSize}: {fontSize: number}) {
  const gradientId = useId();
  const markSize = fontSize * 1.15;
  return (
    <View
      accessible
      role="heading"
      style={[layout.row, {gap: fontSize * 0.28}]}>
      <Svg aria-hidden width={markSize} height={markSize} viewBox="0 0 32 32">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.violet} />
            <Stop offset="1" stopColor={colors.rose} />
          </LinearGradient>
        </Defs>
        <Path
          d="M2 30V16A14 14 0 0 1 15.2 2Q15 15 6.5 21L9 30ZM30 30V16A14 14 0 0 0 16.8 2Q17 15 25.5 21L23 30Z"
          fill={`url(#${gradientId})`}
        />
        <Path
          d="M16 17Q16 23 22 23Q16 23 16 29Q16 23 10 23Q16 23 16 17"
          fill={textColors.primary}
        />
      </Svg>
      <AppText
        variant="title"
        allowFontScaling={false}
        style={{
          fontSize,
          lineHeight: fontSize * 1.25,
          letterSpacing: fontSize * -0.03,
        }}>
        Bambalina
      </AppText>
    </View>
  );
}
