import {getMonth} from '@bambalina/core/time/month';
import {getLocalDate} from '@bambalina/core/time/startTime';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import type {UpcomingPerformances} from '../../services/cachedCards';
import {layout} from '../../styles/layout';
import {colors, sizes, spacing, textColors} from '../../styles/theme';
import {DayPerformances} from './DayPerformances';
import {MonthGrid} from './MonthGrid';
import {MonthSwitcher} from './MonthSwitcher';
import {useCalendar} from './useCalendar';

interface PerformanceCalendarProps {
  productionId: string;
  closingDate: string | null;
  upcoming: UpcomingPerformances;
}

export function PerformanceCalendar({
  productionId,
  closingDate,
  upcoming,
}: PerformanceCalendarProps) {
  const {t} = useTranslation();
  const calendar = useCalendar(productionId, upcoming);
  const {query, marketTime, month, startTimes, selectedDate} = calendar;
  return (
    <View style={[layout.card, styles.card]}>
      <MonthSwitcher
        month={month}
        hasPrevious={month > getMonth(marketTime)}
        hasNext={closingDate === null || month < getMonth(closingDate)}
        onChange={calendar.selectMonth}
      />
      <MonthGrid
        month={month}
        today={getLocalDate(marketTime)}
        startTimes={startTimes}
        selectedDate={selectedDate}
        onSelect={calendar.selectDate}
      />
      <View aria-live="polite" style={styles.footer}>
        {selectedDate !== undefined && (
          <DayPerformances
            productionId={productionId}
            date={selectedDate}
            startTimes={startTimes.filter(
              time => getLocalDate(time) === selectedDate,
            )}
            canAddToCalendar={time =>
              query.data !== undefined && time >= marketTime
            }
          />
        )}
        {!selectedDate && query.data && (
          <AppText variant="label" color="secondary">
            {t('production.emptyMonth')}
          </AppText>
        )}
        {!selectedDate && query.isPending && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={textColors.primary}
          />
        )}
        {query.isLoadingError && (
          <View style={layout.row}>
            <AppText variant="caption" color="warning" style={layout.fill}>
              {t('production.incompleteMonth')}
            </AppText>
            <Button
              variant="link"
              label={t('common.retry')}
              onPress={() => query.refetch()}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.xs},
  footer: {
    justifyContent: 'center',
    minHeight: sizes.button,
    marginTop: spacing.xs,
    marginHorizontal: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.glassRaised,
  },
});
