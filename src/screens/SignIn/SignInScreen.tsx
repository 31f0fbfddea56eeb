import type {CurrentUser} from '@bambalina/core/accounts/user';
import type {SignInResult} from '@bambalina/core/accounts/routes';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {GhostHeadline} from '../../components/GhostHeadline';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StackHeader} from '../../components/StackHeader';
import {Wordmark} from '../../components/Wordmark';
import {useDevice} from '../../device/DeviceContext';
import {useServices} from '../../hooks/useServices';
import type {ScreenProps} from '../../navigation/routes';
import {washes} from '../../styles/theme';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {PasskeyOfferStep} from './PasskeyOfferStep';
import {PasskeySignIn} from './PasskeySignIn';
import {ProfileStep} from './ProfileStep';

type Step =
  | {name: 'email'; email: string}
  | {name: 'code'; email: string}
  | {name: 'profile'; token: string}
  | {name: 'passkeyOffer'};

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const {session} = useServices();
  const {passkeys} = useDevice();
  const [step, setStep] = useState<Step>({name: 'email', email: ''});

  // Covers leaving by Back, as a guest or from the passkey offer.
  useEffect(() => () => session.settleActionAfterSignIn(), [session]);

  function closeScreen() {
    // A slow request can finish after the user has already left.
    if (navigation.isFocused()) {
      navigation.goBack();
      session.settleActionAfterSignIn();
    }
  }

  async function continueSignIn({token, user}: SignInResult) {
    if (user) {
      await session.start(token, user);
      closeScreen();
    } else {
      setStep({name: 'profile', token});
    }
  }

  async function finishSignUp(token: string, user: CurrentUser) {
    await session.start(token, user);
    if (passkeys.isSupported()) {
      setStep({name: 'passkeyOffer'});
    } else {
      closeScreen();
    }
  }

  return (
    <Screen
      wash={washes.violet}
      header={<StackHeader title={<Wordmark fontSize={22} />} />}>
      <ScrollContent>
        <GhostHeadline text={t('signIn.ghost')} isTucked />
        {step.name === 'email' && (
          <EmailStep
            initialEmail={step.email}
            onCodeSent={email => setStep({name: 'code', email})}
          />
        )}
        {step.name === 'email' && passkeys.isSupported() && (
          <PasskeySignIn onVerified={continueSignIn} />
        )}
        {step.name === 'code' && (
          <CodeStep
            email={step.email}
            onVerified={continueSignIn}
            onChangeEmail={() => setStep({...step, name: 'email'})}
          />
        )}
        {step.name === 'profile' && (
          <ProfileStep
            token={step.token}
            onCreated={user => finishSignUp(step.token, user)}
          />
        )}
        {step.name === 'passkeyOffer' && (
          <PasskeyOfferStep onDone={closeScreen} />
        )}
      </ScrollContent>
    </Screen>
  );
}
