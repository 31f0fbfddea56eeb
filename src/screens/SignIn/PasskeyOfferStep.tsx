import {useTranslation} from 'react-i18next';
import {AddPasskeyButton} from '../../components/AddPasskeyButton';
import {Button} from '../../components/Button';
import {PasskeyBadge} from '../../components/PasskeyBadge';
import {StepHeading} from './StepHeading';

export function PasskeyOfferStep({onDone}: {onDone: () => void}) {
  const {t} = useTranslation();
  return (
    <>
      <StepHeading title={t('passkeys.offerTitle')}>
        {t('passkeys.intro')}
      </StepHeading>
      <PasskeyBadge />
      <AddPasskeyButton onAdded={onDone} />
      <Button variant="link" label={t('passkeys.skip')} onPress={onDone} />
    </>
  );
}
