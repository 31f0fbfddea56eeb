import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';

interface ExpandButtonProps {
  label: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

export function ExpandButton({label, isExpanded, onChange}: ExpandButtonProps) {
  const {t} = useTranslation();
  return (
    <Button
      variant="link"
      label={isExpanded ? t('production.showLess') : label}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start', marginVertical: -12, paddingHorizontal: 0},
});
