import type {Market} from '@bambalina/core/catalogue/markets';
import {foldText} from '@bambalina/core/text/foldText';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {TextField} from '../../components/TextField';
import {useAreas} from '../../hooks/editor/useEditorRecords';
import {layout} from '../../styles/layout';

interface AreaFieldProps {
  market: Market;
  value: string;
  error: string | undefined;
  onChangeText: (area: string) => void;
}

/** A text field that suggests the market's existing areas. */
export function AreaField({market, ...inputProps}: AreaFieldProps) {
  const {t} = useTranslation();
  const areas = useAreas(market).data?.items ?? [];
  const foldedValue = foldText(inputProps.value);
  return (
    <View>
      <TextField
        label={t('editor.fields.area')}
        autoCapitalize="words"
        {...inputProps}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={layout.row}>
        {areas
          .filter(area => foldText(area).includes(foldedValue))
          .map(area => {
            const isSelected = foldText(area) === foldedValue;
            return (
              <Chip
                key={area}
                label={area}
                isSelected={isSelected}
                onPress={() => inputProps.onChangeText(isSelected ? '' : area)}
              />
            );
          })}
      </ScrollView>
    </View>
  );
}
