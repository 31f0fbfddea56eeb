import {buildLinkPath} from '@bambalina/core/links/linkPaths';
import {getPosterHeight} from '@bambalina/core/posters/drawing';
import type {Profile} from '@bambalina/core/social/profile';
import {useTranslation} from 'react-i18next';
import {G, Text} from 'react-native-svg';
import {colors, fonts, textColors, washes} from '../../styles/theme';
import {CardText} from './CardText';
import type {PosterPlacement} from './StoryCard';
import {StoryPreview} from './StoryPreview';
import {layOutTopFive, POSTER_GAP} from './topFiveLayout';

export function TopFiveStory({profile}: {profile: Profile}) {
  const {t} = useTranslation();
  const {id, handle, displayName, topFive} = profile;
  const heading = t('share.topFive.heading', {name: displayName});
  const posters = layOutTopFive(topFive);
  return (
    <StoryPreview
      washColor={washes.violet.color}
      ghost={t('share.topFive.ghost')}
      posters={posters}
      linkPath={buildLinkPath('user', id)}
      linkCaption={t('share.scanProfile', {handle})}
      descriptionParts={[
        heading,
        ...topFive.map(({title, versionLabel}) => `${title} (${versionLabel})`),
      ]}>
      <CardText
        text={heading}
        variant="display"
        maxFontSize={76}
        top={284}
        height={108}
      />
      {posters.map((placement, index) => (
        <RankedCaption
          key={placement.production.id}
          rank={index + 1}
          placement={placement}
        />
      ))}
    </StoryPreview>
  );
}

interface RankedCaptionProps {
  rank: number;
  placement: PosterPlacement;
}

function RankedCaption({rank, placement}: RankedCaptionProps) {
  const {production, centerX, top, width} = placement;
  const box = {x: 0, width: width + POSTER_GAP - 20};
  const numeral = {
    x: -width / 2 - 26,
    textAnchor: 'middle',
    fontFamily: fonts.extraBold,
    fontSize: 100 + width / 5,
  } as const;
  return (
    <G transform={`translate(${centerX} ${top + getPosterHeight(width)})`}>
      {/* The outline keeps the numeral legible over a light poster. */}
      <Text
        {...numeral}
        stroke={colors.background}
        strokeWidth={10}
        strokeLinejoin="round">
        {rank}
      </Text>
      <Text {...numeral} fill={textColors.primary}>
        {rank}
      </Text>
      <CardText
        {...box}
        text={production.title}
        variant="label"
        maxFontSize={32}
        top={14}
        height={60}
      />
      <CardText
        {...box}
        text={production.versionLabel}
        variant="caption"
        maxFontSize={26}
        top={76}
      />
    </G>
  );
}
