import {listAreas} from '@bambalina/core/catalogue/listing';
import type {Card} from '@bambalina/core/catalogue/production';
import {SCORES} from '@bambalina/core/diary/fields';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuChip} from '../../components/MenuChip';
import {useFilterActions, useFilterState} from './useFilters';

export function AreaMenu({cards}: {cards: Card[]}) {
  const {t} = useTranslation();
  const selectedArea = useFilterState(({filters}) => filters.area);
  const {updateFilters} = useFilterActions();
  const areas = useMemo(() => listAreas(cards), [cards]);
  return (
    <MenuChip
      title={t('listings.area')}
      shortLabel={selectedArea ?? t('listings.area')}
      options={[
        {value: null, label: t('listings.allAreas')},
        ...areas.map(area => ({value: area, label: area})),
      ]}
      value={selectedArea}
      onChange={area => updateFilters({area})}
    />
  );
}

export function RatingMenu() {
  const {t} = useTranslation();
  const selectedScore = useFilterState(({filters}) => filters.minRating);
  const {updateFilters} = useFilterActions();
  return (
    <MenuChip
      title={t('listings.minRating')}
      icon={selectedScore === null ? undefined : 'star'}
      shortLabel={
        selectedScore === null ? t('listings.rating') : `${selectedScore}+`
      }
      options={[
        {value: null, label: t('listings.anyRating')},
        ...SCORES.map(score => ({
          value: score,
          label: t('listings.ratingAtLeast', {score}),
        })).reverse(),
      ]}
      value={selectedScore}
      onChange={minRating => updateFilters({minRating})}
    />
  );
}
