import type {Card} from '@bambalina/core/catalogue/production';
import type {Shape} from '@bambalina/core/posters/drawing';
import {buildVerticalGradient} from '@bambalina/core/posters/geometry';
import type {ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {Poster} from '../../components/poster/Poster';
import {SvgShapes} from '../../components/poster/SvgShapes';
import {colors} from '../../styles/theme';
import {CardFooter} from './CardFooter';
import {CARD_SIZE, getPositionStyle, toPoints} from './cardGeometry';
import {CardText} from './CardText';

const GENRE_LINE_MIN_WIDTH = 360;

export interface PosterPlacement {
  production: Card;
  centerX: number;
  top: number;
  width: number;
  rotationDegrees?: number;
}

export interface StoryContent {
  washColor: string;
  ghost: string;
  /** Drawn behind the posters. */
  backdrop?: Shape[];
  posters: PosterPlacement[];
  /** Says what scanning the QR code opens. */
  linkCaption: string;
  /** SVG elements, drawn over the posters. */
  children: ReactNode;
}

interface StoryCardProps extends StoryContent {
  ref: Ref<View>;
  linkUrl: string;
  onPosterLoadEnd: (production: Card) => void;
}

function buildWash(color: string): Shape {
  return {
    path: `M0 0H${CARD_SIZE.width}V${CARD_SIZE.height}H0Z`,
    fill: buildVerticalGradient(0, CARD_SIZE.height, [
      {offset: 0, color, opacity: 0.7},
      {offset: 0.45, color, opacity: 0.24},
      {offset: 0.85, color, opacity: 0},
    ]),
  };
}

function SvgLayer({children}: {children: ReactNode}) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CARD_SIZE.width} ${CARD_SIZE.height}`}>
        {children}
      </Svg>
    </View>
  );
}

export function StoryCard({
  ref,
  washColor,
  ghost,
  backdrop = [],
  posters,
  linkUrl,
  linkCaption,
  onPosterLoadEnd,
  children,
}: StoryCardProps) {
  return (
    <View
      ref={ref}
      collapsable={false}
      style={[
        styles.card,
        {width: toPoints(CARD_SIZE.width), height: toPoints(CARD_SIZE.height)},
      ]}>
      <SvgLayer>
        <SvgShapes shapes={[buildWash(washColor), ...backdrop]} />
        <CardText
          text={ghost}
          variant="display"
          maxFontSize={240}
          top={68}
          color={colors.glassRaised}
        />
      </SvgLayer>
      {posters.map(({production, centerX, top, width, rotationDegrees = 0}) => (
        <View
          key={production.id}
          style={[
            getPositionStyle(centerX - width / 2, top),
            {transform: [{rotate: `${rotationDegrees}deg`}]},
          ]}>
          <Poster
            production={production}
            width={toPoints(width)}
            borderRadius={toPoints(width * 0.06)}
            hasGenreLine={width >= GENRE_LINE_MIN_WIDTH}
            imageSize="full"
            onLoadEnd={() => onPosterLoadEnd(production)}
          />
        </View>
      ))}
      <SvgLayer>{children}</SvgLayer>
      <CardFooter linkUrl={linkUrl} caption={linkCaption} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {backgroundColor: colors.background},
});
