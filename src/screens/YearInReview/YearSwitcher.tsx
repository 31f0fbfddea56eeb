import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {layout} from '../../styles/layout';
import {sizes} from '../../styles/theme';

interface YearSwitcherProps {
  years: string[];
  value: string;
  onChange: (year: string) => void;
}

export function YearSwitcher({years, value, onChange}: YearSwitcherProps) {
  const {t} = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('year.switcher')}
      showsHorizontalScrollIndicator={false}
      style={styles.switcher}
      contentContainerStyle={[layout.row, layout.centered, layout.gutter]}>
      {years.map(year => (
        <Chip
          key={year}
          role="radio"
          label={year}
          isSelected={year === value}
          onPress={() => onChange(year)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  switcher: {marginHorizontal: -sizes.gutter},
});
