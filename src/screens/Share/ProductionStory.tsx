import {MARKET_NAMES} from '@bambalina/core/catalogue/markets';
import type {Card} from '@bambalina/core/catalogue/production';
import type {DiaryState} from '@bambalina/core/diary/change';
import {buildLinkPath} from '@bambalina/core/links/linkPaths';
import type {Shape} from '@bambalina/core/posters/drawing';
import {
  buildRotation,
  buildVerticalGradient,
} from '@bambalina/core/posters/geometry';
import {useTranslation} from 'react-i18next';
import {getPosterWash} from '../../components/poster/posterWash';
import {useDiaryItem} from '../../hooks/useDiary';
import {colors} from '../../styles/theme';
import {CARD_CENTER_X} from './cardGeometry';
import {CardText} from './CardText';
import {ScorePill} from './ScorePill';
import {StoryPreview} from './StoryPreview';

const TILTED_PANELS = [-11, 11].map((degrees): Shape => ({
  path: 'M285 360H795q45 0 45 45V1120H240V405q0-45 45-45Z',
  fill: buildVerticalGradient(360, 1120, [
    {offset: 0, color: colors.selected, opacity: 0.18},
    {offset: 1, color: colors.selected, opacity: 0},
  ]),
  transform: buildRotation(degrees, CARD_CENTER_X, 1170),
}));

function getGhostKey(production: Card, diaryState: DiaryState | undefined) {
  if (diaryState?.entry) {
    return 'seen';
  }
  const isUpNext =
    diaryState?.watchlistAddedAt && production.status !== 'closed';
  return isUpNext ? 'saved' : production.status;
}

export function ProductionStory({production}: {production: Card}) {
  const {t} = useTranslation();
  const {id, title, versionLabel, venue} = production;
  const diaryItem = useDiaryItem(id);
  const score = diaryItem?.entry?.score ?? null;
  const scoreParts = score === null ? [] : [t('common.score', {score})];
  const titleTop = score === null ? 1212 : 1258;
  return (
    <StoryPreview
      washColor={getPosterWash(production).color}
      ghost={t(`share.production.ghost.${getGhostKey(production, diaryItem)}`)}
      backdrop={TILTED_PANELS}
      posters={[{production, centerX: CARD_CENTER_X, top: 272, width: 600}]}
      linkPath={buildLinkPath('production', id)}
      linkCaption={t('share.production.scan')}
      descriptionParts={[title, versionLabel, venue.name, ...scoreParts]}>
      {score !== null && <ScorePill score={score} centerY={1196} />}
      <CardText
        text={title}
        variant="display"
        maxFontSize={80}
        top={titleTop}
        height={116}
      />
      <CardText
        text={versionLabel}
        variant="label"
        maxFontSize={34}
        top={titleTop + 118}
        color={colors.amber}
      />
      <CardText
        text={`${venue.name} · ${MARKET_NAMES[venue.market]}`}
        variant="caption"
        maxFontSize={34}
        top={titleTop + 162}
      />
    </StoryPreview>
  );
}
