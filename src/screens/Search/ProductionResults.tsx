import {MARKET_NAMES} from '@bambalina/core/catalogue/markets';
import type {ProductionMatch} from '@bambalina/core/catalogue/search';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {ProductionRow} from '../../components/ProductionRow';
import {Section} from '../../components/Section';

export function ProductionResults({
  productions,
}: {
  productions: ProductionMatch[];
}) {
  const {t} = useTranslation();
  if (productions.length === 0) {
    return null;
  }
  return (
    <Section title={t('search.productions')}>
      {productions.map(production => {
        const {id, status, venue, matchedCredit} = production;
        return (
          <ProductionRow key={id} production={production}>
            <AppText
              variant="caption"
              color={status === 'closed' ? 'muted' : 'success'}>
              {t(`common.status.${status}`)} · {MARKET_NAMES[venue.market]}
            </AppText>
            {matchedCredit && (
              <AppText variant="caption" color="link">
                {matchedCredit.role}: {matchedCredit.name}
              </AppText>
            )}
          </ProductionRow>
        );
      })}
    </Section>
  );
}
