import {defineError} from '../http/errors';

export const imageErrors = {
  unsupportedFormat: defineError(415, 'unsupported_image', {
    en: 'That file isn’t a JPEG, PNG or WebP image.',
    es: 'Ese archivo no es una imagen JPEG, PNG ni WebP.',
  }),
  tooManyPixels: defineError(413, 'image_too_large', {
    en: 'The image is larger than 50 megapixels.',
    es: 'La imagen supera los 50 megapíxeles.',
  }),
  corrupt: defineError(400, 'corrupt_image', {
    en: 'The image is damaged and can’t be read.',
    es: 'La imagen está dañada y no se puede leer.',
  }),
  deletedConcurrently: defineError(409, 'image_deleted', {
    en: 'The image couldn’t be saved. Try again.',
    es: 'No se pudo guardar la imagen. Probá de nuevo.',
  }),
};
