import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {GhostHeadline} from '../../components/GhostHeadline';
import {Poster} from '../../components/poster/Poster';
import {useLayout} from '../../hooks/useLayout';
import type {SeenEntry} from '../../services/diaryLists';
import {radii, spacing} from '../../styles/theme';
import {ListSummary} from './ListSummary';

/** The leading three posters, fanned over the ghost headline. */
export function RankingHeader({ranking}: {ranking: SeenEntry[]}) {
  const {t} = useTranslation();
  const posterWidth = useLayout().isTablet ? 150 : 104;
  const posterStyles = [styles.first, styles.second, styles.third];
  return (
    <>
      <GhostHeadline text={t('lists.ranking.ghost')} isTucked />
      <View style={styles.fan}>
        {ranking.slice(0, posterStyles.length).map(({production}, index) => (
          <View key={production.id} style={posterStyles[index]}>
            <Poster
              production={production}
              width={posterWidth}
              hasGenreLine={false}
            />
          </View>
        ))}
      </View>
      <ListSummary title={t('lists.ranking.count', {count: ranking.length})}>
        <AppText variant="caption" color="muted">
          {t('lists.ranking.order')}
        </AppText>
      </ListSummary>
    </>
  );
}

const styles = StyleSheet.create({
  fan: {alignItems: 'center', marginBottom: spacing.md},
  first: {
    zIndex: 1,
    borderRadius: radii.poster,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.6)',
  },
  second: {
    position: 'absolute',
    top: spacing.xs,
    transform: [{translateX: '-74%'}, {rotate: '-11deg'}, {scale: 0.84}],
  },
  third: {
    position: 'absolute',
    top: spacing.xs,
    transform: [{translateX: '74%'}, {rotate: '11deg'}, {scale: 0.84}],
  },
});
