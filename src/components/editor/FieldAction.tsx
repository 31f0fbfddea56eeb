import {StyleSheet} from 'react-native';
import {Button} from '../Button';

interface FieldActionProps {
  label: string;
  fieldLabel: string;
  onPress: () => void;
}

/** A link for a field's `labelAccessory`, which leaves the label's line its height. */
export function FieldAction({label, fieldLabel, onPress}: FieldActionProps) {
  return (
    <Button
      variant="link"
      label={label}
      aria-label={`${label}: ${fieldLabel}`}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({button: {marginVertical: -12}});
