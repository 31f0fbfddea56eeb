import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {NoticeCard} from '../../components/NoticeCard';
import {QueryBoundary} from '../../components/QueryBoundary';
import {SeenEntryCard} from '../../components/review/SeenEntryCard';
import {Section} from '../../components/Section';
import type {DisplayedEntry} from '../../services/displayedEntry';

const RECENT_ENTRY_COUNT = 5;

interface RecentlySeenProps {
  /** Latest seen first. */
  query: {
    data: DisplayedEntry[] | undefined;
    error: unknown;
    refetch: () => unknown;
  };
  emptyMessage: string;
  onSeeAll: () => void;
}

export function RecentlySeen({
  query,
  emptyMessage,
  onSeeAll,
}: RecentlySeenProps) {
  const {t} = useTranslation();
  const hasEntries = Boolean(query.data?.length);
  return (
    <Section
      title={t('profile.recentlySeen')}
      action={
        hasEntries && (
          <Button
            variant="link"
            label={t('profile.seeAll')}
            onPress={onSeeAll}
            style={styles.seeAll}
          />
        )
      }>
      <QueryBoundary query={query} isInline>
        {entries =>
          hasEntries ? (
            entries
              .slice(0, RECENT_ENTRY_COUNT)
              .map(entry => (
                <SeenEntryCard key={entry.production.id} entry={entry} />
              ))
          ) : (
            <NoticeCard message={emptyMessage} />
          )
        }
      </QueryBoundary>
    </Section>
  );
}

const styles = StyleSheet.create({
  seeAll: {paddingRight: 0},
});
