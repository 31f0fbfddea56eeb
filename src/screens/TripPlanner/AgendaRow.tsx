import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {NoticeCard} from '../../components/NoticeCard';
import {SectionHeader} from '../../components/SectionHeader';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeText} from '../../i18n/capitalizeText';
import {spacing} from '../../styles/theme';
import type {AgendaItem} from './agendaItems';
import {OmissionRow} from './OmissionRow';
import {PerformanceCard} from './PerformanceCard';
import type {TripPlanner} from './useTripPlanner';

interface AgendaRowProps {
  item: AgendaItem;
  planner: TripPlanner;
  onOpenDay?: (date: string) => void;
}

export function AgendaRow({item, planner, onOpenDay}: AgendaRowProps) {
  const {t} = useTranslation();
  switch (item.type) {
    case 'day':
      return (
        <DayHeading
          date={item.date}
          performanceCount={item.performanceCount}
          onOpen={onOpenDay}
        />
      );
    case 'performance':
      return (
        <PerformanceCard performance={item.performance} planner={planner} />
      );
    case 'freeDay':
      return <NoticeCard message={t('trip.freeDay')} />;
    case 'omissionsHeading':
      return (
        <View style={styles.heading}>
          <SectionHeader title={t('trip.omissions.title')} />
        </View>
      );
    case 'omission':
      return <OmissionRow {...item.omission} />;
  }
}

interface DayHeadingProps {
  date: string;
  performanceCount: number;
  onOpen?: (date: string) => void;
}

function DayHeading({date, performanceCount, onOpen}: DayHeadingProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const title = capitalizeText(formatDate(date, 'weekdayDayMonth'));
  const label =
    performanceCount === 0
      ? t('trip.noPerformances')
      : t('trip.performanceCount', {count: performanceCount});
  return (
    <View style={styles.heading}>
      <SectionHeader
        title={title}
        action={
          onOpen && performanceCount > 0 ? (
            <Button
              variant="link"
              label={label}
              aria-label={`${title}: ${label}`}
              onPress={() => onOpen(date)}
              style={styles.link}
            />
          ) : (
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.sm},
  link: {paddingHorizontal: 0},
});
