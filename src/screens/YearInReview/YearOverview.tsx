import type {YearSummary} from '@bambalina/core/statistics/yearSummary';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {GhostHeadline} from '../../components/GhostHeadline';
import {PosterFan} from '../../components/poster/PosterFan';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';

interface YearOverviewProps {
  summary: YearSummary;
  totals: {value: string; label: string}[];
}

export function YearOverview({summary, totals}: YearOverviewProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {year, productions, unknownRuntimeVisitCount} = summary;
  return (
    <View style={layout.stack}>
      <View>
        <GhostHeadline text={year} isTucked />
        <PosterFan productions={productions} />
      </View>
      <View style={styles.tiles}>
        {totals.map(({value, label}) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${value} ${label}`}
            style={[layout.card, styles.tile]}>
            <AppText variant="title">{value}</AppText>
            <AppText variant="caption" color="secondary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {unknownRuntimeVisitCount > 0 && (
        <AppText variant="caption" color="muted" centered>
          {t('year.unknownRuntime', {count: unknownRuntimeVisitCount})}
        </AppText>
      )}
      <Button
        variant="primary"
        icon="share-variant"
        label={t('year.share')}
        onPress={() => navigation.navigate('ShareYear', {year})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {flexGrow: 1, minWidth: 88, alignItems: 'center', padding: spacing.sm},
});
