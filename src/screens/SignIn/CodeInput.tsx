import {EMAIL_CODE_LENGTH} from '@bambalina/core/accounts/fields';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {OtpInput} from 'react-native-otp-entry';
import {colors, fonts, radii, spacing, textColors} from '../../styles/theme';

interface CodeInputProps {
  onChange: (code: string) => void;
  onSubmit: () => void;
}

export function CodeInput({onChange, onSubmit}: CodeInputProps) {
  const {t} = useTranslation();
  return (
    <OtpInput
      numberOfDigits={EMAIL_CODE_LENGTH}
      focusColor={textColors.link}
      hideStick
      onTextChange={onChange}
      textInputProps={{
        'aria-label': t('signIn.code'),
        keyboardAppearance: 'dark',
        caretHidden: true,
        style: styles.input,
        onSubmitEditing: onSubmit,
      }}
      textProps={{maxFontSizeMultiplier: 1.4}}
      theme={{
        containerStyle: styles.cells,
        pinCodeContainerStyle: styles.cell,
        focusedPinCodeContainerStyle: styles.focusedCell,
        pinCodeTextStyle: styles.digit,
      }}
    />
  );
}

const styles = StyleSheet.create({
  // The library's opacity of 0 on Android hides the field from TalkBack.
  input: {opacity: 0.02, color: 'transparent'},
  cells: {justifyContent: 'center', gap: spacing.sm},
  cell: {
    flex: 1,
    maxWidth: 56,
    height: 60,
    borderColor: colors.outline,
    borderRadius: radii.field,
    backgroundColor: colors.glass,
  },
  focusedCell: {borderWidth: 2},
  digit: {color: textColors.primary, fontFamily: fonts.semiBold, fontSize: 26},
});
