import {
  MARKET_NAMES,
  MARKETS,
  type Market,
} from '@bambalina/core/catalogue/markets';
import {useTranslation} from 'react-i18next';
import {MenuChip} from '../MenuChip';

interface MarketFilterProps {
  value: Market | undefined;
  onChange: (market: Market | undefined) => void;
}

export function MarketFilter(props: MarketFilterProps) {
  const {t} = useTranslation();
  return (
    <MenuChip
      {...props}
      title={t('editor.fields.market')}
      options={[
        {value: undefined, label: t('editor.allMarkets')},
        ...MARKETS.map(value => ({value, label: MARKET_NAMES[value]})),
      ]}
    />
  );
}
