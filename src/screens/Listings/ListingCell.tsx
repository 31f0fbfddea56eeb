import type {ListingResult} from '@bambalina/core/catalogue/listingSort';
import {useTranslation} from 'react-i18next';
import {ProductionCard} from '../../components/ProductionCard';
import {useDescribeNextPerformance} from '../../hooks/useDescribeNextPerformance';
import {useFormatter} from '../../hooks/useFormatter';
import {usePosterGrid} from '../../hooks/usePosterGrid';

interface ListingCellProps {
  result: ListingResult;
  today: string;
  showsVersion: boolean;
  showsClosingDate: boolean;
}

export function ListingCell({
  result,
  today,
  showsVersion,
  showsClosingDate,
}: ListingCellProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {posterWidth} = usePosterGrid();
  const describeNextPerformance = useDescribeNextPerformance();
  const {venue, versionLabel, closingDate} = result.production;
  return (
    <ProductionCard
      production={result.production}
      width={posterWidth}
      subtitle={showsVersion ? `${versionLabel} · ${venue.name}` : venue.name}
      dateCaption={
        showsClosingDate && closingDate
          ? t('listings.closes', {date: formatDate(closingDate, 'medium')})
          : describeNextPerformance(result, today)
      }
    />
  );
}
