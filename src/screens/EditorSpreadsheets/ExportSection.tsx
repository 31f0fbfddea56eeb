import {MARKET_NAMES, MARKETS} from '@bambalina/core/catalogue/markets';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {SectionHeader} from '../../components/SectionHeader';
import {useCatalogueExport} from '../../hooks/useCatalogueFile';
import {layout} from '../../styles/layout';
import {spacing, textColors} from '../../styles/theme';

export function ExportSection() {
  const {t} = useTranslation();
  const {mutate: exportMarket, isPending, variables} = useCatalogueExport();
  const pendingMarket = isPending ? variables : undefined;
  return (
    <>
      <View>
        <SectionHeader title={t('catalogueFile.exportTitle')} />
        <AppText color="secondary">{t('catalogueFile.exportIntro')}</AppText>
      </View>
      <View style={[layout.card, styles.markets]}>
        {MARKETS.map(market => (
          <ListRow
            key={market}
            icon="file-table-outline"
            label={MARKET_NAMES[market]}
            aria-label={t('catalogueFile.exportMarket', {
              market: MARKET_NAMES[market],
            })}
            aria-busy={market === pendingMarket}
            disabled={isPending}
            onPress={() => exportMarket(market)}
            accessory={
              market === pendingMarket ? (
                <ActivityIndicator aria-hidden color={textColors.primary} />
              ) : (
                <Icon name="export-variant" color="link" />
              )
            }
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({markets: {paddingVertical: spacing.xs}});
