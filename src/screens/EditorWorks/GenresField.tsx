import {toggleItem} from '@bambalina/core/arrays/toggleItem';
import {
  GENRE_LABELS,
  GENRES,
  type Genre,
} from '@bambalina/core/catalogue/genres';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {Field} from '../../components/Field';
import {useServices} from '../../hooks/useServices';
import {layout} from '../../styles/layout';

interface GenresFieldProps {
  genres: Genre[];
  onChange: (genres: Genre[]) => void;
}

export function GenresField({genres, onChange}: GenresFieldProps) {
  const {t} = useTranslation();
  const {language} = useServices();
  return (
    <Field
      label={t('editor.fields.genres')}
      hint={t('editor.works.genresHint')}>
      <View style={[layout.row, styles.chips]}>
        {GENRES.map(genre => (
          <Chip
            key={genre}
            label={GENRE_LABELS[genre][language]}
            isSelected={genres.includes(genre)}
            onPress={() => onChange(toggleItem(genres, genre))}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({chips: {flexWrap: 'wrap', rowGap: 0}});
