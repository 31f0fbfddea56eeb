import type {DatedVisit} from '@bambalina/core/statistics/yearSummary';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ProductionRow} from '../../components/ProductionRow';
import {ScoreBadge} from '../../components/ScoreBadge';
import {Section} from '../../components/Section';
import {useFormatter} from '../../hooks/useFormatter';

export function BestOfYear({visits}: {visits: DatedVisit[]}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  return (
    <Section title={t('year.best')}>
      {visits.map(({production, score, seenOn}) => (
        <ProductionRow
          key={production.id}
          production={production}
          trailing={<ScoreBadge score={score} />}>
          <AppText variant="caption" color="muted">
            {formatDate(seenOn, 'dayMonth')}
          </AppText>
        </ProductionRow>
      ))}
    </Section>
  );
}
