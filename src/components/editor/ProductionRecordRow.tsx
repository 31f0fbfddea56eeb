import type {ProductionRecord} from '@bambalina/core/editor/records';
import {useTranslation} from 'react-i18next';
import {useDescribeDates} from '../../hooks/editor/useDescribeDates';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {ProductionRow} from '../ProductionRow';

interface ProductionRecordRowProps {
  production: ProductionRecord;
  onPress: () => void;
}

export function ProductionRecordRow({
  production,
  onPress,
}: ProductionRecordRowProps) {
  const {t} = useTranslation();
  const describeDates = useDescribeDates();
  const {status, openingDate, closingDate, attentionReasons} = production;
  return (
    <ProductionRow
      production={production}
      trailing={<Icon name="chevron-right" color="muted" />}
      onPress={onPress}>
      <AppText variant="caption" color="muted">
        {t(`common.status.${status}`)} ·{' '}
        {describeDates(openingDate, closingDate)}
      </AppText>
      {attentionReasons.length > 0 && (
        <AppText variant="caption" color="warning">
          {attentionReasons
            .map(reason => t(`editor.attention.${reason}`))
            .join(' · ')}
        </AppText>
      )}
    </ProductionRow>
  );
}
