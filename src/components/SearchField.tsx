import {MAX_SEARCH_QUERY_LENGTH} from '@bambalina/core/validation/text';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {layout} from '../styles/layout';
import {fonts, glass, radii, spacing, textColors} from '../styles/theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({label, ...inputProps}: SearchFieldProps) {
  const {t} = useTranslation();
  return (
    <View style={[layout.row, styles.field]}>
      <Icon name="magnify" color="secondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={textColors.muted}
        selectionColor={textColors.link}
        keyboardAppearance="dark"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {...glass, paddingLeft: spacing.md, borderRadius: radii.pill},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    color: textColors.primary,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
