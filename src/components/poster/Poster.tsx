import type {Card} from '@bambalina/core/catalogue/production';
import {View} from 'react-native';
import {colors, radii} from '../../styles/theme';

export type PosterSubject = Pick<
  Card,
  'title' | 'versionLabel' | 'genres' | 'posterUrl'
>;

export function Poster({width}: {production: PosterSubject; width: number}) {
  return (
    <View
      style={{
        width,
        height: width * 1.5,
        borderRadius: radii.poster,
        backgroundColor: colors.surface,
      }}
    />
  );
}
