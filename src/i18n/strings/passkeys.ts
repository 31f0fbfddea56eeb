import {defineStrings} from '../defineStrings';

export const passkeys = defineStrings({
  en: {
    title: 'Passkeys',
    offerTitle: 'Skip the code',
    intro:
      'A passkey signs you in with your face, fingerprint or screen lock. E-mail codes keep working too.',
    empty: 'No passkeys yet',
    unsupported: 'This device doesn’t support passkeys.',
    add: 'Add a passkey',
    added: 'Passkey added',
    addFailed:
      'This device couldn’t create a passkey. It may already have one for your account, or need a screen lock.',
    skip: 'Not now',
    signIn: 'Sign in with a passkey',
    signInFailed:
      'This device couldn’t use a passkey. Sign in with an e-mail code instead.',
    addedOn: 'Added {{date}}',
    lastUsedOn: 'Last used {{date}}',
    neverUsed: 'Not used yet',
    remove: {
      label: 'Remove the passkey added {{date}}',
      title: 'Remove this passkey?',
      message:
        'It will no longer sign you in. You can still use an e-mail code.',
      confirm: 'Remove',
    },
  },
  es: {
    title: 'Llaves de acceso',
    offerTitle: 'Entrá sin código',
    intro:
      'Con una llave de acceso entrás con tu cara, tu huella o el bloqueo de pantalla. Los códigos por e-mail siguen funcionando.',
    empty: 'Todavía no tenés ninguna',
    unsupported: 'Este dispositivo no admite llaves de acceso.',
    add: 'Agregar llave de acceso',
    added: 'Llave de acceso agregada',
    addFailed:
      'Este dispositivo no pudo crear la llave de acceso. Puede que ya tenga una de tu cuenta o que le falte un bloqueo de pantalla.',
    skip: 'Ahora no',
    signIn: 'Entrar con llave de acceso',
    signInFailed:
      'Este dispositivo no pudo usar una llave de acceso. Entrá con un código por e-mail.',
    addedOn: 'Agregada el {{date}}',
    lastUsedOn: 'Último uso: {{date}}',
    neverUsed: 'Todavía sin usar',
    remove: {
      label: 'Quitar la llave de acceso agregada el {{date}}',
      title: '¿Quitar esta llave?',
      message:
        'Ya no va a servir para iniciar sesión. Podés seguir usando un código por e-mail.',
      confirm: 'Quitar',
    },
  },
});
