import {useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {colors, fieldBox, fonts, textColors} from '../styles/theme';
import {Field, type FieldProps} from './Field';

export function TextField({
  label,
  labelAccessory,
  hint,
  error,
  style,
  ...inputProps
}: FieldProps & TextInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      labelAccessory={labelAccessory}
      hint={hint}
      error={error}>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={textColors.muted}
        selectionColor={textColors.link}
        // iOS keeps a multiline caret above the keyboard only if the parent scrolls.
        scrollEnabled={false}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...fieldBox,
    color: textColors.primary,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
  focused: {borderColor: textColors.link},
  invalid: {borderColor: colors.rose},
});
