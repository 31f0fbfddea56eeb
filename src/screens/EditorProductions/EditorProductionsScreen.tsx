import type {Market} from '@bambalina/core/catalogue/markets';
import {ATTENTION_REASONS} from '@bambalina/core/editor/records';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MarketFilter} from '../../components/editor/MarketFilter';
import {ProductionRecordRow} from '../../components/editor/ProductionRecordRow';
import {RecordList} from '../../components/editor/RecordList';
import {EmptyState} from '../../components/EmptyState';
import {MenuChip} from '../../components/MenuChip';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useProductionRecords} from '../../hooks/editor/useEditorRecords';
import type {ScreenProps} from '../../navigation/routes';

export function EditorProductionsScreen({
  route,
  navigation,
}: ScreenProps<'EditorProductions'>) {
  const {t} = useTranslation();
  const {attention, target, workId, venueId} = route.params ?? {};
  const [searchText, setSearchText] = useState('');
  const [market, setMarket] = useState<Market>();
  const query = useProductionRecords({
    q: useDebouncedValue(searchText),
    market,
    attention,
    workId,
    venueId,
  });
  const opensPerformances =
    target === 'performances' || attention === 'noPerformances';

  return (
    <RecordList
      title={t(
        target ? 'editor.performances.title' : 'editor.productions.title',
      )}
      addAction={{
        label: t('editor.productions.new'),
        onPress: () => navigation.push('EditorProduction', {workId, venueId}),
      }}
      search={{
        label: t('editor.productions.search'),
        value: searchText,
        onChangeText: setSearchText,
      }}
      filters={
        <>
          <MarketFilter value={market} onChange={setMarket} />
          <MenuChip
            title={t('editor.attention.title')}
            options={[
              {value: undefined, label: t('editor.productions.all')},
              ...ATTENTION_REASONS.map(value => ({
                value,
                label: t(`editor.attention.${value}`),
              })),
            ]}
            value={attention}
            onChange={value => navigation.setParams({attention: value})}
          />
        </>
      }
      query={query}
      renderItem={production => (
        <ProductionRecordRow
          production={production}
          onPress={() =>
            navigation.push(
              opensPerformances ? 'EditorPerformances' : 'EditorProduction',
              {productionId: production.id},
            )
          }
        />
      )}
      emptyState={
        attention && searchText === '' ? (
          <EmptyState
            art="ticket"
            ghost={t('editor.attention.emptyGhost')}
            message={t('editor.attention.empty')}
          />
        ) : undefined
      }
    />
  );
}
