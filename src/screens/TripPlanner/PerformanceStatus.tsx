import {listConflicts} from '@bambalina/core/trips/planTrip';
import {isInPlan, type TripPerformance} from '@bambalina/core/trips/trip';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {useFormatter} from '../../hooks/useFormatter';
import {layout} from '../../styles/layout';
import type {TextColor} from '../../styles/theme';

interface PerformanceStatusProps {
  performance: TripPerformance;
  plan: TripPerformance[];
}

/** Says how a performance relates to the plan. */
export function PerformanceStatus({performance, plan}: PerformanceStatusProps) {
  const {t} = useTranslation();
  const {formatStartTime} = useFormatter();
  const {choice, isCancelled, productionId} = performance;
  const conflicts = listConflicts(plan, performance);
  const sameShow = conflicts.find(item => item.productionId === productionId);
  if (isCancelled) {
    return (
      <StatusLine
        icon="alert-circle-outline"
        color="danger"
        text={t('trip.status.cancelled')}
      />
    );
  }
  if (choice === 'dropped') {
    return (
      <StatusLine
        icon="minus-circle-outline"
        color="muted"
        text={t('trip.status.dropped')}
      />
    );
  }
  if (sameShow) {
    const start = formatStartTime(sameShow.startsAt, 'weekdayDayMonth');
    return (
      <StatusLine
        icon="calendar-check-outline"
        color="muted"
        text={t('trip.status.plannedAt', {start})}
      />
    );
  }
  if (conflicts.length > 0) {
    const titles = conflicts.map(({production}) => production.title).join(', ');
    return (
      <StatusLine
        icon="clock-alert-outline"
        color={isInPlan(choice) ? 'danger' : 'muted'}
        text={t('trip.clash', {titles})}
      />
    );
  }
  return isInPlan(choice) ? (
    <StatusLine
      icon="check-circle"
      color="success"
      text={t('trip.status.planned')}
    />
  ) : null;
}

interface StatusLineProps {
  icon: IconName;
  color: TextColor;
  text: string;
}

function StatusLine({icon, color, text}: StatusLineProps) {
  return (
    <View style={layout.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="caption" color={color} style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}
