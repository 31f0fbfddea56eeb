export const DELETION_STRINGS = {
  en: {
    summary:
      'Enter the e-mail address that you sign in with, and we’ll send you a code to confirm.',
    warning:
      'This deletes your e-mail address, profile, photo, ratings, reviews, lists, likes, follows and passkeys at once. It can’t be undone. To keep a copy, first choose Download my data in the app’s Settings.',
    emailLabel: 'E-mail',
    sendCode: 'Send code',
    codeTitle: 'Check your e-mail',
    codeSent: (email: string) => `We sent a code to ${email}.`,
    codeLabel: 'Code',
    confirm: 'Delete my account',
    requestNewCode: 'Ask for a new code',
    deletedGhost: 'Curtain',
    deletedTitle: 'Deletion complete',
    deletedSummary:
      'That address has no Bambalina account now. To remove what the app saved on your phone, uninstall it.',
  },
  es: {
    summary:
      'Ingresá el e-mail con el que iniciás sesión y te mandamos un código para confirmar.',
    warning:
      'Se eliminan en el momento tu e-mail, perfil, foto, puntajes, reseñas, listas, me gusta, seguidores, seguidos y llaves de acceso. No se puede deshacer. Para quedarte con una copia, antes elegí Descargar mis datos en los Ajustes de la app.',
    emailLabel: 'E-mail',
    sendCode: 'Enviar código',
    codeTitle: 'Revisá tu e-mail',
    codeSent: (email: string) => `Te mandamos un código a ${email}.`,
    codeLabel: 'Código',
    confirm: 'Eliminar mi cuenta',
    requestNewCode: 'Pedir un código nuevo',
    deletedGhost: 'Telón',
    deletedTitle: 'Eliminación completa',
    deletedSummary:
      'Ahora esa dirección no tiene cuenta en Bambalina. Para borrar lo que la app guardó en tu teléfono, desinstalala.',
  },
};
