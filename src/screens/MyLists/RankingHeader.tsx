import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {GhostHeadline} from '../../components/GhostHeadline';
import {PosterFan} from '../../components/poster/PosterFan';
import type {SeenEntry} from '../../services/diaryLists';
import {spacing} from '../../styles/theme';
import {ListSummary} from './ListSummary';

/** The leading three posters, fanned over the ghost headline. */
export function RankingHeader({ranking}: {ranking: SeenEntry[]}) {
  const {t} = useTranslation();

  return (
    <>
      <GhostHeadline text={t('lists.ranking.ghost')} isTucked />
      <View style={styles.fan}>
        <PosterFan productions={ranking.map(({production}) => production)} />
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
  fan: {marginBottom: spacing.md},
});
