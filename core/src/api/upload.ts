import type {LocalizedText} from '../text/language';

/** Applies to images and spreadsheets. */
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

export const UPLOAD_TOO_LARGE_MESSAGE: LocalizedText = {
  en: 'The file is larger than 10 MB.',
  es: 'El archivo supera los 10 MB.',
};
