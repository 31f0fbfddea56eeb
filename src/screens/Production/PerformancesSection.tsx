import type {Card} from '@bambalina/core/catalogue/production';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Section} from '../../components/Section';
import {useFormatter} from '../../hooks/useFormatter';
import type {UpcomingPerformances} from '../../services/cachedCards';
import {PerformanceCalendar} from './PerformanceCalendar';

interface PerformancesSectionProps {
  production: Card;
  upcoming: UpcomingPerformances | undefined;
}

export function PerformancesSection({
  production,
  upcoming,
}: PerformancesSectionProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {id, status, openingDate, closingDate} = production;
  const opening = formatDate(openingDate, 'medium');
  const runDescription =
    closingDate === null
      ? t(
          status === 'upcoming'
            ? 'production.opensOn'
            : 'production.runningSince',
          {opening},
        )
      : t(`production.run.${status}`, {
          opening,
          closing: formatDate(closingDate, 'medium'),
        });
  return (
    <Section title={t('production.performances')}>
      <AppText variant="label" color="secondary">
        {runDescription}
      </AppText>
      {upcoming && status !== 'closed' && (
        <PerformanceCalendar
          productionId={id}
          closingDate={closingDate}
          upcoming={upcoming}
        />
      )}
    </Section>
  );
}
