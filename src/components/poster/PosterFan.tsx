import {StyleSheet, View} from 'react-native';
import {useLayout} from '../../hooks/useLayout';
import {radii, spacing} from '../../styles/theme';
import {Poster, type PosterSubject} from './Poster';

/** The first production's poster, with the next two fanned out behind it. */
export function PosterFan({productions}: {productions: PosterSubject[]}) {
  const width = useLayout().isTablet ? 150 : 104;
  const slotStyles =
    productions.length === 2
      ? [[styles.first, styles.firstOfPair], styles.secondOfPair]
      : [styles.first, styles.second, styles.third];
  return (
    <View style={styles.fan}>
      {productions.slice(0, slotStyles.length).map((production, index) => (
        <View key={index} style={slotStyles[index]}>
          <Poster production={production} width={width} hasGenreLine={false} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: {alignItems: 'center'},
  first: {
    zIndex: 1,
    borderRadius: radii.poster,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.6)',
  },
  firstOfPair: {
    transform: [{translateX: '-40%'}, {rotate: '-6deg'}, {scale: 0.92}],
  },
  secondOfPair: {
    position: 'absolute',
    transform: [{translateX: '40%'}, {rotate: '6deg'}, {scale: 0.92}],
  },
  second: {
    position: 'absolute',
    top: spacing.xs,
    transform: [{translateX: '-74%'}, {rotate: '-11deg'}, {scale: 0.84}],
  },
  third: {
    position: 'absolute',
    top: spacing.xs,
    transform: [{translateX: '74%'}, {rotate: '11deg'}, {scale: 0.84}],
  },
});
