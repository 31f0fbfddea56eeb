import type {CurrentUser} from '@bambalina/core/accounts/user';
import type {SignInResult} from '@bambalina/core/accounts/routes';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {GhostHeadline} from '../../components/GhostHeadline';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StackHeader} from '../../components/StackHeader';
import {Wordmark} from '../../components/Wordmark';
import {useServices} from '../../hooks/useServices';
import type {ScreenProps} from '../../navigation/routes';
import {washes} from '../../styles/theme';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import {ProfileStep} from './ProfileStep';

type Step =
  | {name: 'email'; email: string}
  | {name: 'code'; email: string}
  | {name: 'profile'; token: string};

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {t} = useTranslation();
  const {session} = useServices();
  const [step, setStep] = useState<Step>({name: 'email', email: ''});

  // Leaving without signing in abandons the guest's action.
  useEffect(() => () => session.setActionAfterSignIn(null), [session]);

  async function finishSignIn(token: string, user: CurrentUser) {
    await session.start(token, user);
    navigation.goBack();
    session.runActionAfterSignIn();
  }

  async function continueSignIn({token, user}: SignInResult) {
    if (user) {
      await finishSignIn(token, user);
    } else {
      setStep({name: 'profile', token});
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
            onCreated={user => finishSignIn(step.token, user)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
