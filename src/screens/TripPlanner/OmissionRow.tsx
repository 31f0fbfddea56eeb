import type {Omission} from '@bambalina/core/trips/omissions';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ProductionRow} from '../../components/ProductionRow';
import {useFormatter} from '../../hooks/useFormatter';

const MAX_LISTED_TITLE_COUNT = 3;

export function OmissionRow({production, reason}: Omission) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();

  function describeClash(allTitles: string[]): string {
    const titles = allTitles.slice(0, MAX_LISTED_TITLE_COUNT).join(', ');
    const otherCount = allTitles.length - MAX_LISTED_TITLE_COUNT;
    return otherCount > 0
      ? t('trip.omissions.clashWithMore', {titles, otherCount})
      : t('trip.clash', {titles});
  }

  function describeReason(): string {
    switch (reason.type) {
      case 'clash':
        return describeClash(reason.titles);
      case 'closesBefore':
      case 'opensAfter':
        return t(`trip.omissions.${reason.type}`, {
          date: formatDate(reason.date, 'medium'),
        });
      default:
        return t(`trip.omissions.${reason.type}`);
    }
  }

  return (
    <ProductionRow production={production}>
      <AppText variant="caption" color="warning">
        {describeReason()}
      </AppText>
      {reason.type === 'clash' && production.runtimeMin === null && (
        <AppText variant="caption" color="secondary">
          {t('trip.unknownRuntime')}
        </AppText>
      )}
    </ProductionRow>
  );
}
