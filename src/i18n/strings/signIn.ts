import {defineStrings} from '../defineStrings';

export const signIn = defineStrings({
  en: {
    title: 'Sign in',
    ghost: 'Welcome',
    intro:
      'Save shows, rate them and follow your friends. There is no password: we send you a code.',
    email: 'E-mail',
    sendCode: 'Send code',
    codeTitle: 'Check your e-mail',
    codeIntro: 'Enter the 6-digit code we sent to',
    code: '6-digit code',
    continue: 'Continue',
    resend: 'Send a new code',
    resendCountdown: 'Send a new code in {{countdown}}',
    changeEmail: 'Use a different e-mail',
    profileTitle: 'Introduce yourself',
    profileIntro:
      'Your profile, ratings and reviews are public. Your e-mail and your Want to see list are private.',
    displayName: 'Display name',
    handle: 'Handle',
    handleHint: '3 to 20 characters: a–z, 0–9 or _',
    or: 'or',
    consent:
      'By continuing you accept the community rules and the privacy policy.',
    sessionExpired: 'Your session has ended. Sign in again to continue.',
  },
  es: {
    title: 'Iniciar sesión',
    ghost: 'Adelante',
    intro:
      'Guardá obras, puntualas y seguí a tus amigos. Sin contraseña: te mandamos un código.',
    email: 'E-mail',
    sendCode: 'Enviar código',
    codeTitle: 'Revisá tu e-mail',
    codeIntro: 'Ingresá el código de 6 dígitos que mandamos a',
    code: 'Código de 6 dígitos',
    continue: 'Continuar',
    resend: 'Enviar otro código',
    resendCountdown: 'Podés pedir otro código en {{countdown}}',
    changeEmail: 'Usar otro e-mail',
    profileTitle: 'Presentate',
    profileIntro:
      'Tu perfil, tus puntajes y tus reseñas son públicos. Tu e-mail y tu lista Quiero ver son privados.',
    displayName: 'Nombre',
    handle: 'Usuario',
    handleHint: 'De 3 a 20 caracteres: a–z, 0–9 o _',
    or: 'o',
    consent:
      'Al continuar aceptás las normas de la comunidad y la política de privacidad.',
    sessionExpired: 'Tu sesión terminó. Volvé a iniciar sesión para continuar.',
  },
});
