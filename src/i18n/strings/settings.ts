import {defineStrings} from '../defineStrings';

export const settings = defineStrings({
  en: {
    title: 'Settings',
    guestIntro: 'Sign in to save shows, rate them and follow your friends.',
    account: 'Account',
    editorMode: 'Editor mode',
    blockedPeople: 'Blocked people',
    data: 'My data',
    history: 'Import or export my history',
    download: 'Download my data',
    about: 'About Bambalina',
    pages: {
      privacy: 'Privacy policy',
      communityRules: 'Community rules',
      contact: 'Contact',
    },
    profile: {
      edit: 'Edit profile',
      addPhoto: 'Add a photo',
      changePhoto: 'Change photo',
      removePhoto: 'Remove photo',
    },
    push: {
      title: 'Push notifications',
      notifyOnFollow: 'New followers',
      notifyOnLike: 'Likes on my reviews',
      allow: 'Allow notifications',
      undetermined: 'This phone needs your permission to show them.',
      denied: 'They are turned off in this phone’s settings.',
    },
    signOut: {
      label: 'Sign out',
      title: 'Sign out?',
      unsent_one:
        '{{count}} change on this phone hasn’t been sent. Signing out discards it.',
      unsent_other:
        '{{count}} changes on this phone haven’t been sent. Signing out discards them.',
      confirm: 'Discard and sign out',
    },
    signOutEverywhere: {
      label: 'Sign out everywhere',
      title: 'Sign out everywhere?',
      message:
        'You will be signed out on every device, this one too. Your passkeys keep working.',
    },
    deleteAccount: {
      label: 'Delete account',
      title: 'Delete your account?',
      message:
        'This deletes your profile, ratings, reviews, lists, likes and follows. It can’t be undone. To keep a copy, download your data first.',
      confirm: 'Delete my account',
      done: 'Your account has been deleted.',
    },
  },
  es: {
    title: 'Ajustes',
    guestIntro:
      'Iniciá sesión para guardar obras, puntuarlas y seguir a tus amigos.',
    account: 'Cuenta',
    editorMode: 'Modo editor',
    blockedPeople: 'Personas bloqueadas',
    data: 'Mis datos',
    history: 'Importar o exportar mi historial',
    download: 'Descargar mis datos',
    about: 'Acerca de Bambalina',
    pages: {
      privacy: 'Política de privacidad',
      communityRules: 'Normas de la comunidad',
      contact: 'Contacto',
    },
    profile: {
      edit: 'Editar perfil',
      addPhoto: 'Agregar una foto',
      changePhoto: 'Cambiar foto',
      removePhoto: 'Quitar foto',
    },
    push: {
      title: 'Notificaciones push',
      notifyOnFollow: 'Nuevos seguidores',
      notifyOnLike: 'Me gusta en mis reseñas',
      allow: 'Permitir notificaciones',
      undetermined: 'Este teléfono necesita tu permiso para mostrarlas.',
      denied: 'Están desactivadas en los ajustes de este teléfono.',
    },
    signOut: {
      label: 'Cerrar sesión',
      title: '¿Cerrar sesión?',
      unsent_one:
        'Hay {{count}} cambio sin enviar en este teléfono. Si cerrás sesión, se descarta.',
      unsent_other:
        'Hay {{count}} cambios sin enviar en este teléfono. Si cerrás sesión, se descartan.',
      confirm: 'Descartar y cerrar sesión',
    },
    signOutEverywhere: {
      label: 'Cerrar todas las sesiones',
      title: '¿Cerrar todas las sesiones?',
      message:
        'Se cierra tu sesión en todos los dispositivos, también en este. Tus llaves de acceso siguen funcionando.',
    },
    deleteAccount: {
      label: 'Eliminar cuenta',
      title: '¿Eliminar tu cuenta?',
      message:
        'Se eliminan tu perfil, tus puntajes, reseñas, listas, me gusta y seguidos. No se puede deshacer. Si querés una copia, antes descargá tus datos.',
      confirm: 'Eliminar mi cuenta',
      done: 'Eliminamos tu cuenta.',
    },
  },
});
