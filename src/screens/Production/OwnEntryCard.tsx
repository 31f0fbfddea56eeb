import type {EntryValues} from '@bambalina/core/diary/change';
import type {Visit} from '@bambalina/core/diary/entry';
import {listShownVisits} from '@bambalina/core/diary/visits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {PendingMark} from '../../components/PendingMark';
import {ScoreBadge} from '../../components/ScoreBadge';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

const COLLAPSED_VISIT_COUNT = 2;

interface OwnEntryCardProps {
  productionId: string;
  entry: EntryValues;
  isPending: boolean;
}

/** The user's own score and visits. */
export function OwnEntryCard({
  productionId,
  entry,
  isPending,
}: OwnEntryCardProps) {
  const {t} = useTranslation();
  const [visitLimit, setVisitLimit] = useState(COLLAPSED_VISIT_COUNT);
  const visits = listShownVisits(productionId, entry.visits);
  return (
    <View style={[layout.card, styles.card]}>
      <View style={[layout.row, styles.header]}>
        <Icon name="check-circle" size={22} color="success" />
        <AppText variant="heading" style={layout.fill}>
          {t('diary.seenCount', {count: visits.length})}
        </AppText>
        {isPending && <PendingMark />}
        <ScoreBadge score={entry.score} />
      </View>
      {visits.slice(0, visitLimit).map(visit => (
        <VisitLink key={visit.id} productionId={productionId} visit={visit} />
      ))}
      {visits.length > visitLimit && (
        <Button
          variant="link"
          label={t('diary.visit.showAll')}
          onPress={() => setVisitLimit(Infinity)}
        />
      )}
    </View>
  );
}

function VisitLink({
  productionId,
  visit,
}: {
  productionId: string;
  visit: Visit;
}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="ticket-outline"
      label={
        visit.seenOn ? formatDate(visit.seenOn, 'medium') : t('diary.noDate')
      }
      description={visit.note ?? t('diary.visit.addNote')}
      accessibilityHint={t('diary.visit.title')}
      accessory={<Icon name="pencil-outline" color="muted" />}
      onPress={() =>
        navigation.navigate('EditVisit', {productionId, visitId: visit.id})
      }
    />
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.sm},
  header: {gap: 12, minHeight: 40},
});
