import type {SeenVisit} from '@bambalina/core/diary/seenList';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {useFormatter} from '../../hooks/useFormatter';
import {useAppNavigation} from '../../navigation/routes';
import type {SeenEntry} from '../../services/diaryLists';
import {DiaryRow} from './DiaryRow';

export function VisitRow({entry, visit}: SeenVisit<SeenEntry>) {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const navigation = useAppNavigation();
  const {production, score, isPending} = entry;
  const date = visit.seenOn && formatDate(visit.seenOn, 'weekdayDayMonth');
  const details = [date, visit.note].filter(Boolean).join(' · ');
  return (
    <DiaryRow
      production={production}
      score={score}
      isPending={isPending}
      action={{
        icon: 'pencil-outline',
        label: t('lists.seen.editVisit', {title: production.title}),
        onPress: () =>
          navigation.navigate('EditVisit', {
            productionId: production.id,
            visitId: visit.id,
          }),
      }}>
      {details !== '' && (
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {details}
        </AppText>
      )}
    </DiaryRow>
  );
}
