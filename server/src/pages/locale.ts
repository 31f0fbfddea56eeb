import type {Language, LocalizedText} from '@bambalina/core/text/language';
import type {FastifyRequest} from 'fastify';
import {getRequestLanguage} from '../http/requestLanguage';

const DEFAULT_LOCALES: LocalizedText = {en: 'en-GB', es: 'es-AR'};
const REGIONAL_LOCALE_PATTERN = /^(en|es)-[a-z]{2}\b/i;

export interface Locale {
  language: Language;
  /** The BCP 47 tag that formats dates and numbers. */
  tag: string;
}

export function getRequestLocale(request: FastifyRequest): Locale {
  const language = getRequestLanguage(request);
  const [regionalTag] =
    request.headers['accept-language']?.match(REGIONAL_LOCALE_PATTERN) ?? [];
  return {language, tag: regionalTag ?? DEFAULT_LOCALES[language]};
}
