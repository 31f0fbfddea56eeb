import {useTranslation} from 'react-i18next';
import {useAddPasskey} from '../hooks/usePasskeys';
import {useToast} from '../hooks/useToast';
import {Button} from './Button';
import {ErrorText} from './ErrorText';

export function AddPasskeyButton({onAdded}: {onAdded?: () => void}) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const addPasskey = useAddPasskey(() => {
    showToast({message: t('passkeys.added')});
    onAdded?.();
  });
  return (
    <>
      <ErrorText message={addPasskey.errorMessage} />
      <Button
        variant="primary"
        label={t('passkeys.add')}
        isBusy={addPasskey.isPending}
        onPress={addPasskey.start}
      />
    </>
  );
}
