import type {Card} from '@bambalina/core/catalogue/production';
import {memo} from 'react';
import {Deferred} from '../../components/Deferred';
import {QueryBoundary} from '../../components/QueryBoundary';
import type {ProductionQuery} from '../../hooks/useProduction';
import {BuyTicketsButton} from './BuyTicketsButton';
import {Credits} from './Credits';
import {FriendsWhoSaw} from './FriendsWhoSaw';
import {OtherVersions} from './OtherVersions';
import {PerformancesSection} from './PerformancesSection';
import {ProductionActions} from './ProductionActions';
import {ProductionHero} from './ProductionHero';
import {ReviewsSection} from './ReviewsSection';
import {Synopsis} from './Synopsis';

interface SectionsProps {
  production: Card;
  query: ProductionQuery;
}

export const ProductionSections = memo(function ProductionSections({
  production,
  query,
}: SectionsProps) {
  return (
    <>
      <ProductionHero production={production} detail={query.detail} />
      {production.status !== 'closed' && <BuyTicketsButton query={query} />}
      <ProductionActions production={production} />
      <Deferred>
        <LowerSections production={production} query={query} />
      </Deferred>
    </>
  );
});

function LowerSections({production, query}: SectionsProps) {
  const {detail, upcoming} = query;
  return (
    <>
      <FriendsWhoSaw productionId={production.id} />
      <QueryBoundary query={{...query, data: detail}} skeleton="card" isInline>
        {({synopsis}) => synopsis !== null && <Synopsis text={synopsis} />}
      </QueryBoundary>
      <PerformancesSection production={production} upcoming={upcoming} />
      {detail && <Credits credits={detail.credits} />}
      <OtherVersions productionId={production.id} />
      <ReviewsSection
        productionId={production.id}
        reviewCount={detail?.reviewCount}
      />
    </>
  );
}
