import type {YearSummary} from '@bambalina/core/statistics/yearSummary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CountTile} from '../../components/CountTile';
import {GhostHeadline} from '../../components/GhostHeadline';
import {PosterFan} from '../../components/poster/PosterFan';
import {useAppNavigation} from '../../navigation/routes';
import {layout} from '../../styles/layout';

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
      <View style={layout.row}>
        {totals.map(total => (
          <CountTile key={total.label} {...total} />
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
