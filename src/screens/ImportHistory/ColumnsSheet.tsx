import {SCORE_SCALES} from '@bambalina/core/history/options';
import {DATE_ORDERS} from '@bambalina/core/spreadsheets/dateOrder';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Sheet} from '../../components/Sheet';
import {OptionRow} from './OptionRow';
import type {PreviewProps} from './previewProps';

const FIELDS = [
  {field: 'title', icon: 'drama-masks'},
  {field: 'venue', icon: 'map-marker-outline'},
  {field: 'date', icon: 'calendar-blank-outline'},
  {field: 'score', icon: 'star-outline'},
  {field: 'review', icon: 'comment-text-outline'},
  {field: 'note', icon: 'lock-outline'},
] as const;

export function ColumnsSheet({
  preview,
  historyImport: {mapping, selectColumn, applyCorrection},
  onClose,
}: PreviewProps & {onClose: () => void}) {
  const {t} = useTranslation();
  const columnOptions = [
    {value: undefined, label: t('historyImport.noColumn')},
    ...preview.columns.map(({index, header, example}) => ({
      value: index,
      label: example ? `${header} (${example})` : header,
    })),
  ];
  return (
    <Sheet title={t('historyImport.columnsTitle')} onClose={onClose}>
      <View>
        {FIELDS.map(({field, icon}) => (
          <OptionRow
            key={field}
            icon={icon}
            title={t(`historyImport.fields.${field}`)}
            options={columnOptions}
            value={mapping[field]}
            onChange={columnIndex => selectColumn(field, columnIndex)}
          />
        ))}
        <OptionRow
          icon="star-half-full"
          title={t('historyImport.scale')}
          options={SCORE_SCALES.map(scale => ({
            value: scale,
            label: t(`historyImport.scales.outOf${scale}`),
          }))}
          value={preview.scale}
          onChange={scale => applyCorrection({scale})}
        />
        <OptionRow
          icon="swap-horizontal"
          title={t('historyImport.dateOrder')}
          options={DATE_ORDERS.map(dateOrder => ({
            value: dateOrder,
            label: t(`spreadsheet.dateOrder.${dateOrder}`),
          }))}
          value={preview.ambiguousDate ? undefined : preview.dateOrder}
          onChange={dateOrder => applyCorrection({dateOrder})}
        />
      </View>
    </Sheet>
  );
}
