import type {Trip} from '@bambalina/core/trips/trip';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useLayout} from '../../hooks/useLayout';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {sizes, spacing} from '../../styles/theme';
import {
  ALL_DAYS_VIEW,
  listAgendaItems,
  PLAN_VIEW,
  type AgendaItem,
} from './agendaItems';
import {AgendaRow} from './AgendaRow';
import {TripSummary} from './TripSummary';
import {useTripPlanner} from './useTripPlanner';
import {ViewChips} from './ViewChips';

export function TripAgenda({trip}: {trip: Trip}) {
  const {t} = useTranslation();
  const {columnPadding, bottomPadding} = useLayout();
  const planner = useTripPlanner(trip);
  const refreshProps = usePullToRefresh(planner.syncQuery.refetch);
  const listRef = useRef<FlashListRef<AgendaItem>>(null);
  const [view, setView] = useState(trip.isPlanned ? PLAN_VIEW : ALL_DAYS_VIEW);

  function openView(newView: string) {
    setView(newView);
    listRef.current?.scrollToTop();
  }

  function planForUser() {
    planner.planTrip();
    openView(PLAN_VIEW);
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={listAgendaItems(planner, view)}
        renderItem={({item}) => (
          <View style={styles.row}>
            <AgendaRow
              item={item}
              planner={planner}
              onOpenDay={view === PLAN_VIEW ? openView : undefined}
            />
          </View>
        )}
        keyExtractor={({key}) => key}
        getItemType={({type}) => type}
        ListHeaderComponent={
          <View style={styles.header}>
            <TripSummary planner={planner} />
            <ViewChips trip={trip} value={view} onChange={setView} />
          </View>
        }
        refreshControl={<RefreshControl {...refreshProps} />}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={{paddingHorizontal: columnPadding}}
      />
      <View
        style={[
          styles.footer,
          {
            paddingHorizontal: columnPadding,
            paddingBottom: bottomPadding - spacing.sm,
          },
        ]}>
        <Button
          variant="primary"
          icon="auto-fix"
          label={t('trip.planForMe')}
          onPress={planForUser}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.sm},
  row: {paddingBottom: sizes.cardGap},
  footer: {paddingTop: spacing.sm},
});
