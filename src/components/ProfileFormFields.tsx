import type {ProfileFields} from '@bambalina/core/accounts/fields';
import {useTranslation} from 'react-i18next';
import type {Form} from '../hooks/useForm';
import {TextField} from './TextField';

export function ProfileFormFields({form}: {form: Form<ProfileFields>}) {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        {...form.getTextFieldProps('displayName')}
        label={t('signIn.displayName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        {...form.getTextFieldProps('handle')}
        label={t('signIn.handle')}
        hint={t('signIn.handleHint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </>
  );
}
