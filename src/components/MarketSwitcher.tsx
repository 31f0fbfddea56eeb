import {
  MARKET_NAMES,
  MARKETS,
  type Market,
} from '@bambalina/core/catalogue/markets';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from './SegmentedControl';

const MARKET_OPTIONS = MARKETS.map(value => ({
  value,
  label: MARKET_NAMES[value],
}));

interface MarketSwitcherProps {
  value: Market;
  onChange: (market: Market) => void;
}

export function MarketSwitcher(props: MarketSwitcherProps) {
  const {t} = useTranslation();
  return (
    <SegmentedControl
      {...props}
      label={t('listings.market')}
      options={MARKET_OPTIONS}
    />
  );
}
