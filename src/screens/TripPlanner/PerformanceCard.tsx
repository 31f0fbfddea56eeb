import {getLocalTime, isLateNight} from '@bambalina/core/time/startTime';
import {isInPlan, type TripPerformance} from '@bambalina/core/trips/trip';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ProductionSummary} from '../../components/ProductionRow';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import {PerformanceActions} from './PerformanceActions';
import {PerformanceStatus} from './PerformanceStatus';
import type {TripPlanner} from './useTripPlanner';

interface PerformanceCardProps {
  performance: TripPerformance;
  planner: TripPlanner;
}

export function PerformanceCard({performance, planner}: PerformanceCardProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatRuntime, formatStartTime, formatTime} = useFormatter();
  const {production, productionId, startsAt, choice, isCancelled} = performance;
  const isStruckOut = isCancelled || choice === 'dropped';
  return (
    <View
      role="group"
      aria-label={`${production.title}, ${formatStartTime(startsAt, 'fullWithoutYear')}`}
      style={[layout.listCard, styles.card]}>
      <Touchable
        onPress={() => navigation.push('Production', {productionId})}
        style={[layout.row, styles.summary]}>
        <ProductionSummary production={production}>
          {isLateNight(startsAt) && (
            <AppText variant="caption" color="secondary">
              {formatStartTime(startsAt, 'weekdayShort')}
            </AppText>
          )}
          {production.runtimeMin === null ? (
            <AppText variant="caption" color="warning">
              {t('trip.unknownRuntime')}
            </AppText>
          ) : (
            <AppText variant="caption" color="secondary">
              {formatRuntime(production.runtimeMin)}
            </AppText>
          )}
        </ProductionSummary>
        <AppText
          variant="heading"
          color={isInPlan(choice) && !isCancelled ? 'success' : 'primary'}
          style={isStruckOut && styles.struckOut}>
          {formatTime(getLocalTime(startsAt))}
        </AppText>
      </Touchable>
      <PerformanceStatus performance={performance} plan={planner.plan} />
      {/* The key keeps a recycled row from inheriting a sheet or a spinner. */}
      <PerformanceActions
        key={performance.key}
        performance={performance}
        planner={planner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  summary: {alignItems: 'flex-start'},
  struckOut: {textDecorationLine: 'line-through'},
});
