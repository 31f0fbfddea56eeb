import type {CurrentUser} from '@bambalina/core/accounts/user';
import {buildLinkPath} from '@bambalina/core/links/linkPaths';
import type {YearSummary} from '@bambalina/core/statistics/yearSummary';
import {useTranslation} from 'react-i18next';
import {useYearFigures} from '../../hooks/useYearSummary';
import {washes} from '../../styles/theme';
import {CARD_CENTER_X} from './cardGeometry';
import {CardText} from './CardText';
import {StoryPreview} from './StoryPreview';
import {CardHighlights, CardMonths, CardTotals} from './YearStoryFigures';

const FAN_SLOTS = [
  {centerX: CARD_CENTER_X, top: 272, width: 300},
  {centerX: CARD_CENTER_X - 254, top: 336, width: 250, rotationDegrees: -10},
  {centerX: CARD_CENTER_X + 254, top: 336, width: 250, rotationDegrees: 10},
];

interface YearStoryProps {
  user: CurrentUser;
  summary: YearSummary;
}

export function YearStory({user, summary}: YearStoryProps) {
  const {t} = useTranslation();
  const {totals, months} = useYearFigures(summary);
  const heading = t('share.year.heading', {year: summary.year});
  // Reversed, so that the best production is drawn last, on top.
  const posters = FAN_SLOTS.flatMap((slot, index) => {
    const production = summary.productions[index];
    return production ? {...slot, production} : [];
  }).reverse();
  return (
    <StoryPreview
      washColor={washes.violet.color}
      ghost={summary.year}
      posters={posters}
      linkPath={buildLinkPath('user', user.id)}
      linkCaption={t('share.scanProfile', {handle: user.handle})}
      descriptionParts={[
        heading,
        ...totals.map(({value, label}) => `${value} ${label}`),
      ]}>
      <CardText text={heading} variant="display" maxFontSize={76} top={764} />
      <CardTotals totals={totals} top={872} />
      <CardMonths months={months} top={1066} />
      <CardHighlights summary={summary} top={1290} />
    </StoryPreview>
  );
}
