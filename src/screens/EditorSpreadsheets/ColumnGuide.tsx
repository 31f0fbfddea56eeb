import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SectionHeader} from '../../components/SectionHeader';
import {layout} from '../../styles/layout';

const COLUMN_GROUPS = [
  {key: 'venue', headers: 'market, venue'},
  {key: 'location', headers: 'area, address, lat, lng'},
  {key: 'names', headers: 'title, work, version'},
  {key: 'genres', headers: 'genres'},
  {key: 'dates', headers: 'opening_date, closing_date'},
  {key: 'schedule', headers: 'schedule'},
  {key: 'credits', headers: 'credits'},
  {key: 'details', headers: 'synopsis, runtime, ticket_url'},
  {key: 'id', headers: 'id'},
] as const;

export function ColumnGuide() {
  const {t} = useTranslation();
  return (
    <>
      <View>
        <SectionHeader title={t('catalogueFile.guideTitle')} />
        <AppText color="secondary">{t('catalogueFile.guideIntro')}</AppText>
      </View>
      <View style={[layout.card, layout.stack]}>
        {COLUMN_GROUPS.map(({key, headers}) => (
          <View key={key} accessible>
            <AppText variant="label" bold>
              {headers}
            </AppText>
            <AppText variant="caption" color="secondary">
              {t(`catalogueFile.guide.${key}`)}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}
