import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {ProductionCard} from '../../components/ProductionCard';
import {Section} from '../../components/Section';
import {useOtherVersions} from '../../hooks/useProduction';
import {sizes} from '../../styles/theme';

const CARD_WIDTH = 136;

export function OtherVersions({productionId}: {productionId: string}) {
  const {t} = useTranslation();
  const {data: versions = []} = useOtherVersions(productionId);
  if (versions.length === 0) {
    return null;
  }
  return (
    <Section title={t('production.otherVersions')}>
      <FlatList
        horizontal
        data={versions}
        initialNumToRender={5}
        renderItem={({item}) => (
          <ProductionCard
            production={item}
            width={CARD_WIDTH}
            subtitle={`${item.versionLabel}\n${item.venue.name}`}
            dateCaption={t(`common.status.${item.status}`)}
          />
        )}
        showsHorizontalScrollIndicator={false}
        style={styles.rail}
        contentContainerStyle={styles.railContent}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  rail: {marginHorizontal: -sizes.gutter},
  railContent: {gap: 12, paddingHorizontal: sizes.gutter},
});
