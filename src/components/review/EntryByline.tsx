import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import type {DisplayedEntry} from '../../services/displayedEntry';
import {layout} from '../../styles/layout';
import {PendingMark} from '../PendingMark';
import {PersonLink} from '../people/PersonLink';
import {ScoreBadge} from '../ScoreBadge';

/** Author, time and score. */
export function EntryByline({entry}: {entry: DisplayedEntry}) {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatter();
  const now = useNow();
  const time = entry.activityAt
    ? formatRelativeTime(entry.activityAt, now)
    : t('common.time.justNow');
  return (
    <View style={layout.row}>
      <PersonLink
        user={entry.author}
        caption={entry.byFriend ? t('reviews.byFriend', {time}) : time}
      />
      {entry.isPending && <PendingMark />}
      <ScoreBadge score={entry.score} />
    </View>
  );
}
