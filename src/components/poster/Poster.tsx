import type {Card} from '@bambalina/core/catalogue/production';
import {buildImageUrl, type ImageSize} from '@bambalina/core/images/imageUrl';
import {getPosterHeight} from '@bambalina/core/posters/drawing';
import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useServices} from '../../hooks/useServices';
import {colors, radii} from '../../styles/theme';
import {DrawnPoster} from './DrawnPoster';

const THUMBNAIL_MAX_WIDTH = 80;
const GENRE_LINE_MIN_WIDTH = 120;
const LIST_IMAGE_MAX_WIDTH = 200;

export type PosterSubject = Pick<
  Card,
  'title' | 'versionLabel' | 'genres' | 'posterUrl'
>;

/** The optional appearance props default to what suits `width` on a screen. */
interface PosterProps {
  production: PosterSubject;
  width: number;
  borderRadius?: number;
  hasGenreLine?: boolean;
  imageSize?: ImageSize;
  /** Called when the uploaded image, if there is one, has loaded or failed. */
  onLoadEnd?: () => void;
}

/** The uploaded artwork, or a generated poster when it is missing or fails. */
export const Poster = memo(function Poster({
  production,
  width,
  borderRadius = width > THUMBNAIL_MAX_WIDTH ? radii.poster : radii.thumbnail,
  hasGenreLine = width >= GENRE_LINE_MIN_WIDTH,
  imageSize = width > LIST_IMAGE_MAX_WIDTH ? 'full' : 'list',
  onLoadEnd,
}: PosterProps) {
  const {RemoteImage} = useDevice();
  const {apiUrl} = useServices();
  // A URL rather than a flag, because a recycled row keeps this state.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const {posterUrl} = production;
  const height = getPosterHeight(width);
  return (
    <View aria-hidden style={[styles.poster, {width, height, borderRadius}]}>
      {posterUrl === null || posterUrl === failedUrl ? (
        <DrawnPoster seed={production} hasGenreLine={hasGenreLine} />
      ) : (
        <RemoteImage
          key={posterUrl}
          uri={buildImageUrl(apiUrl, posterUrl, imageSize)}
          style={StyleSheet.absoluteFill}
          onLoad={onLoadEnd}
          onError={() => {
            setFailedUrl(posterUrl);
            onLoadEnd?.();
          }}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.outline, {borderRadius}]} />
    </View>
  );
});

const styles = StyleSheet.create({
  poster: {
    backgroundColor: colors.surface,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  outline: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.ghost,
  },
});
