import {shiftMonth} from '@bambalina/core/time/month';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeText} from '../../i18n/capitalizeText';
import {layout} from '../../styles/layout';

interface MonthSwitcherProps {
  month: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onChange: (month: string) => void;
}

export function MonthSwitcher({
  month,
  hasPrevious,
  hasNext,
  onChange,
}: MonthSwitcherProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  return (
    <View style={layout.row}>
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={t('production.previousMonth')}
        disabled={!hasPrevious}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <AppText
        aria-live="polite"
        variant="heading"
        centered
        style={layout.fill}>
        {capitalizeText(formatDate(`${month}-01`, 'monthYear'))}
      </AppText>
      <IconButton
        variant="plain"
        icon="chevron-right"
        label={t('production.nextMonth')}
        disabled={!hasNext}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </View>
  );
}
