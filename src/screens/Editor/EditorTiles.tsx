import type {CatalogueSummary} from '@bambalina/core/editor/records';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {GhostHeadline} from '../../components/GhostHeadline';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useModerationCases} from '../../hooks/useModeration';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

export function EditorTiles({
  summary,
}: {
  summary: CatalogueSummary | undefined;
}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const openCases = useModerationCases('open');
  return (
    <View>
      <GhostHeadline text={t('editor.ghost')} />
      <View style={styles.grid}>
        <Tile
          icon="drama-masks"
          label={t('editor.productions.title')}
          count={summary?.currentProductionCount}
          onPress={() => navigate('EditorProductions')}
        />
        <Tile
          icon="calendar-clock-outline"
          label={t('editor.performances.title')}
          onPress={() =>
            navigate('EditorProductions', {target: 'performances'})
          }
        />
        <Tile
          icon="map-marker-outline"
          label={t('editor.venues.title')}
          count={summary?.venueCount}
          onPress={() => navigate('EditorVenues')}
        />
        <Tile
          icon="book-open-outline"
          label={t('editor.works.title')}
          count={summary?.workCount}
          onPress={() => navigate('EditorWorks')}
        />
        <Tile
          icon="flag-outline"
          label={t('editor.reports')}
          count={openCases.data?.length}
          hasMore={openCases.hasNextPage}
          onPress={() => navigate('EditorReports')}
        />
        <Tile
          icon="table-arrow-up"
          label={t('editor.spreadsheets')}
          onPress={() => navigate('EditorSpreadsheets')}
        />
      </View>
    </View>
  );
}

interface TileProps {
  icon: IconName;
  label: string;
  count?: number;
  /** `count` is a lower bound. */
  hasMore?: boolean;
  onPress: () => void;
}

function Tile({icon, label, count, hasMore, onPress}: TileProps) {
  const {formatNumber} = useFormatter();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[layout.card, styles.tile, hasLargeText && styles.wideTile]}>
      <View style={[layout.row, styles.tileHeader]}>
        <Icon name={icon} size={26} color="link" />
        {count !== undefined && (
          <AppText variant="section" color="secondary">
            {formatNumber(count)}
            {hasMore && '+'}
          </AppText>
        )}
      </View>
      <AppText variant="heading">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {flexGrow: 1, flexBasis: '40%', gap: 12, paddingHorizontal: 12},
  wideTile: {flexBasis: '100%'},
  tileHeader: {justifyContent: 'space-between'},
});
