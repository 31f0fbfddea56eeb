import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {ProductionCard} from '../../components/ProductionCard';
import {Section} from '../../components/Section';
import {useOtherVersions} from '../../hooks/useProduction';
import {useRailProps} from '../../hooks/useRailProps';
import {sizes} from '../../styles/theme';

const CARD_WIDTH = 136;

export const OtherVersions = memo(function OtherVersions({
  productionId,
}: {
  productionId: string;
}) {
  const {t} = useTranslation();
  const railProps = useRailProps(sizes.cardGap);
  const {data: versions = []} = useOtherVersions(productionId);
  if (versions.length === 0) {
    return null;
  }
  return (
    <Section title={t('production.otherVersions')}>
      <FlatList
        {...railProps}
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
      />
    </Section>
  );
});
