export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

/**
 * Accepts a language tag or an Accept-Language header. Only the first language
 * counts: English if it starts with "en", and Spanish otherwise.
 */
export function resolveLanguage(languageTags: string): Language {
  return languageTags.trim().toLowerCase().startsWith('en') ? 'en' : 'es';
}
