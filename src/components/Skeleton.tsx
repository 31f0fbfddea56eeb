import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {layout} from '../styles/layout';
import {colors, durations, radii, spacing, textColors} from '../styles/theme';

const SPINNER_DELAY_MS = 1000;

const SHAPES = {
  rows: {
    rowCount: 5,
    columnCount: 1,
    block: {height: 88, borderRadius: radii.card},
  },
  grid: {
    rowCount: 2,
    columnCount: 2,
    block: {height: 260, borderRadius: radii.poster},
  },
  card: {
    rowCount: 1,
    columnCount: 1,
    block: {height: 140, borderRadius: radii.card},
  },
};

const SHIMMER = {
  animationName: {from: {opacity: 1}, '50%': {opacity: 0.45}, to: {opacity: 1}},
  animationDuration: durations.shimmer,
  animationIterationCount: 'infinite',
} as const;

export type SkeletonShape = keyof typeof SHAPES;

/** Content-shaped blocks, joined by a spinner when the call is slow. */
export function Skeleton({shape}: {shape: SkeletonShape}) {
  const {t} = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const {rowCount, columnCount, block} = SHAPES[shape];
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={[layout.stack, !isMotionReduced && SHIMMER]}>
        {Array.from({length: rowCount}, (_row, rowIndex) => (
          <View
            key={rowIndex}
            style={[layout.row, {opacity: 1 - rowIndex / rowCount}]}>
            {Array.from({length: columnCount}, (_column, columnIndex) => (
              <View key={columnIndex} style={[styles.block, block]} />
            ))}
          </View>
        ))}
      </Animated.View>
      {isSlow && (
        <ActivityIndicator
          aria-hidden
          color={textColors.primary}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {flex: 1, backgroundColor: colors.glass},
  spinner: {position: 'absolute', top: spacing.xl, alignSelf: 'center'},
});
