import {useTranslation} from 'react-i18next';
import {AddPasskeyButton} from '../../components/AddPasskeyButton';
import {AppText} from '../../components/AppText';
import {PasskeyBadge} from '../../components/PasskeyBadge';
import {QueryBoundary} from '../../components/QueryBoundary';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StackHeader} from '../../components/StackHeader';
import {useDevice} from '../../device/DeviceContext';
import {usePasskeys} from '../../hooks/usePasskeys';
import {PasskeyRow} from './PasskeyRow';

export function PasskeysScreen() {
  const {t} = useTranslation();
  const isSupported = useDevice().passkeys.isSupported();
  const query = usePasskeys();
  return (
    <Screen header={<StackHeader title={t('passkeys.title')} />}>
      <QueryBoundary query={query}>
        {passkeys => (
          <ScrollContent>
            <PasskeyBadge />
            {passkeys.length === 0 && (
              <AppText variant="section" centered>
                {t('passkeys.empty')}
              </AppText>
            )}
            <AppText color="secondary" centered>
              {t(isSupported ? 'passkeys.intro' : 'passkeys.unsupported')}
            </AppText>
            {passkeys.map(passkey => (
              <PasskeyRow key={passkey.id} passkey={passkey} />
            ))}
            {isSupported && <AddPasskeyButton />}
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
