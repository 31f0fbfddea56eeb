import type {Page} from '../layout';
import type {Locale} from '../locale';
import {buildDocumentPage, type LocalizedDocument} from './documentPage';

const DOCUMENT: LocalizedDocument = {
  en: {
    summary:
      'We store what Bambalina needs to work. There are no adverts, analytics or cookies, and we don’t read your location or contacts. You can browse without an account.',
    sections: [
      {
        heading: 'What anyone can see',
        paragraphs: [
          'Your display name, handle and photo, who you follow and who follows you.',
          'The shows you have seen, with your score, your review, its number of likes and the date you last saw each one, and your Top 5.',
          'Photos are stored without their location or other metadata.',
        ],
      },
      {
        heading: 'What else we store',
        paragraphs: [
          'To sign you in: your e-mail address, when you joined, a hash of each session’s token, and the public key of each passkey, with when they were last used.',
          'For you alone: your Want to see list, your earlier visits and their notes, your notifications, the people you block, your language and your notification settings.',
          'To keep your phones in step: the time of your latest changes to each show, removals included. To send pushes, if you allow them: your phone’s push token and platform.',
          'The reviews you like. Their authors are told.',
          'For moderation: reports, with who made them, the reason and a copy of the reported text, editors’ decisions, and whether an account is suspended. Editors don’t see who reported.',
        ],
      },
      {
        heading: 'For how long',
        paragraphs: [
          'All of that stays until you remove it or delete your account. A session and its push token go when you sign out, or after 60 days without use. So does the address of a sign-up that you never finished, once it is 60 days old.',
          'An e-mail code is kept as a hash for 10 minutes. To limit abuse, hashes of e-mail addresses and accounts are kept for up to a day, and of IP addresses for an hour. Expired records are erased every hour.',
          'Our server’s log holds no e-mail addresses, IP addresses, codes or searches.',
        ],
      },
      {
        heading: 'On your phone',
        paragraphs: [
          'The app keeps your session in the phone’s secure keystore. To work offline, it also keeps your profile, lists, filters, trips, drafts, unsent changes and what you have recently looked at. Signing out removes your private data from the phone.',
        ],
      },
      {
        heading: 'Who else handles it',
        paragraphs: [
          'We don’t sell your data. Our hosting provider holds the database, our e-mail provider delivers your codes, and your phone’s push service delivers notifications, which never include review text.',
          'Buy tickets connects you to the seller’s own site, under its own privacy policy.',
        ],
      },
      {
        heading: 'Your choices',
        paragraphs: [
          'In the app’s Settings you can edit your profile, download your data and delete your account. You can also delete it on this site.',
          'Deletion is immediate and permanent. Reports that you made stay, without your name. For anything else, write to the address on the Contact page.',
        ],
      },
    ],
  },
  es: {
    summary:
      'Guardamos lo que Bambalina necesita para funcionar. No hay publicidad, analítica ni cookies, y no leemos tu ubicación ni tus contactos. Podés mirar la cartelera sin tener cuenta.',
    sections: [
      {
        heading: 'Qué puede ver cualquiera',
        paragraphs: [
          'Tu nombre, tu usuario y tu foto, a quiénes seguís y quiénes te siguen.',
          'Las obras que viste, con tu puntaje, tu reseña, su cantidad de me gusta y la última fecha en que viste cada una, y tu Top 5.',
          'Las fotos se guardan sin su ubicación ni otros metadatos.',
        ],
      },
      {
        heading: 'Qué más guardamos',
        paragraphs: [
          'Para que inicies sesión: tu e-mail, cuándo te sumaste, un hash del token de cada sesión y la clave pública de cada llave de acceso, con su último uso.',
          'Solo para vos: tu lista Quiero ver, las veces anteriores que viste una obra y sus notas, tus notificaciones, las personas que bloqueás, tu idioma y tus ajustes de notificaciones.',
          'Para sincronizar tus teléfonos: el momento de tus últimos cambios en cada obra, incluso lo que quitaste. Para mandarte notificaciones push, si las permitís: el token y la plataforma de tu teléfono.',
          'Las reseñas que te gustan. Les avisamos a quienes las escribieron.',
          'Para moderar: las denuncias, con quién las hizo, el motivo y una copia del texto denunciado, las decisiones de los editores y si una cuenta está suspendida. Los editores no ven quién denunció.',
        ],
      },
      {
        heading: 'Por cuánto tiempo',
        paragraphs: [
          'Todo eso queda hasta que lo quites o elimines tu cuenta. Una sesión y su token push se borran cuando la cerrás, o a los 60 días sin uso. Lo mismo pasa con el e-mail de un registro que no terminaste, una vez que cumple 60 días.',
          'Un código por e-mail se guarda como hash durante 10 minutos. Para limitar abusos, guardamos hashes de e-mails y cuentas hasta un día, y de direcciones IP durante una hora. Los registros vencidos se borran cada hora.',
          'El registro de nuestro servidor no contiene e-mails, direcciones IP, códigos ni búsquedas.',
        ],
      },
      {
        heading: 'En tu teléfono',
        paragraphs: [
          'La app guarda tu sesión en el almacén seguro del teléfono. Para funcionar sin conexión, también guarda tu perfil, listas, filtros, viajes, borradores, cambios sin enviar y lo que miraste hace poco. Al cerrar sesión, tus datos privados se borran del teléfono.',
        ],
      },
      {
        heading: 'Quién más los maneja',
        paragraphs: [
          'No vendemos tus datos. Nuestro proveedor de alojamiento guarda la base de datos, el de e-mail entrega tus códigos y el servicio push de tu teléfono entrega las notificaciones, que nunca incluyen el texto de una reseña.',
          'Comprar entradas te conecta con el sitio de quien las vende, que tiene su propia política de privacidad.',
        ],
      },
      {
        heading: 'Tus opciones',
        paragraphs: [
          'En los Ajustes de la app podés editar tu perfil, descargar tus datos y eliminar tu cuenta. También podés eliminarla en este sitio.',
          'La eliminación es inmediata y definitiva. Las denuncias que hiciste quedan, sin tu nombre. Por cualquier otra cosa, escribinos a la dirección de la página de Contacto.',
        ],
      },
    ],
  },
};

export function buildPrivacyPage({language}: Locale): Page {
  return buildDocumentPage('privacy', DOCUMENT, language);
}
