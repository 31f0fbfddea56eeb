import {MARKET_NAMES} from '@bambalina/core/catalogue/markets';
import type {ProductionRecord} from '@bambalina/core/editor/records';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProductionSummary} from '../../components/ProductionRow';
import {layout} from '../../styles/layout';

export function ProductionBanner({production}: {production: ProductionRecord}) {
  const {t} = useTranslation();
  return (
    <View style={layout.row}>
      <ProductionSummary production={production}>
        <AppText variant="caption" color="muted">
          {t('editor.performances.localTimes', {
            market: MARKET_NAMES[production.venue.market],
          })}
        </AppText>
      </ProductionSummary>
    </View>
  );
}
