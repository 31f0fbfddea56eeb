import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../styles/theme';
import {Poster, type PosterSubject} from './Poster';

const SIDE_SCALE = 0.85;
const SIDE_OFFSET_RATIO = 0.78;
const SIDE_ROTATION_DEGREES = 11;

/** The first production's poster, with the next two fanned out behind it. */
export function PosterFan({productions}: {productions: PosterSubject[]}) {
  const width = useLayout().isTablet ? 150 : 104;
  const [first] = productions;
  return (
    <View style={styles.fan}>
      {productions.slice(1, 3).map((production, index) => {
        const direction = index === 0 ? -1 : 1;
        const transform = [
          {translateX: direction * width * SIDE_OFFSET_RATIO},
          {rotate: `${direction * SIDE_ROTATION_DEGREES}deg`},
        ];
        return (
          <View key={index} style={[styles.side, {transform}]}>
            <Poster production={production} width={width * SIDE_SCALE} />
          </View>
        );
      })}
      {first && <Poster production={first} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: {alignItems: 'center'},
  side: {position: 'absolute', bottom: spacing.xs},
});
