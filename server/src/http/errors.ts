import type {LocalizedText} from '@bambalina/core/text/language';

interface HttpErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** Sent as `{code, message}`, with the message in the request's language. */
export class HttpError extends Error {
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly status: number,
    readonly code: string,
    readonly localizedMessage: LocalizedText,
    options: HttpErrorOptions = {},
  ) {
    super(localizedMessage.en, options);
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function defineError(
  status: number,
  code: string,
  message: LocalizedText,
) {
  return (options?: HttpErrorOptions) =>
    new HttpError(status, code, message, options);
}

export const commonErrors = {
  malformedRequest: defineError(400, 'malformed_request', {
    en: 'The request could not be read.',
    es: 'No se pudo leer la solicitud.',
  }),
  unauthorized: defineError(401, 'unauthorized', {
    en: 'Sign in to continue.',
    es: 'Iniciá sesión para continuar.',
  }),
  profileRequired: defineError(403, 'profile_required', {
    en: 'Choose a display name and a handle first.',
    es: 'Primero elegí tu nombre y tu usuario.',
  }),
  editorRequired: defineError(403, 'editor_required', {
    en: 'Only editors can do this.',
    es: 'Solo los editores pueden hacer esto.',
  }),
  notFound: defineError(404, 'not_found', {
    en: 'We couldn’t find that.',
    es: 'No encontramos lo que buscás.',
  }),
  bodyTooLarge: defineError(413, 'body_too_large', {
    en: 'The request is larger than 64 KB.',
    es: 'La solicitud supera los 64 KB.',
  }),
  unsupportedMediaType: defineError(415, 'unsupported_media_type', {
    en: 'Send JSON, or for an upload multipart/form-data with the field “file”.',
    es: 'Enviá JSON o, para subir un archivo, multipart/form-data con el campo “file”.',
  }),
  rateLimited: defineError(429, 'rate_limited', {
    en: 'Too many attempts. Try again later.',
    es: 'Demasiados intentos. Probá de nuevo más tarde.',
  }),
  internal: defineError(500, 'internal_error', {
    en: 'Something went wrong on our side. Try again.',
    es: 'Algo falló de nuestro lado. Probá de nuevo.',
  }),
  unavailable: defineError(503, 'unavailable', {
    en: 'Bambalina is unavailable right now. Try again shortly.',
    es: 'Bambalina no está disponible ahora. Probá en un rato.',
  }),
};
