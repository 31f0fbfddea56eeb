import type {Language} from '@bambalina/core/text/language';
import {createInstance, type i18n} from 'i18next';
import {STRINGS} from './allStrings';

type Translation = {
  [Subject in keyof typeof STRINGS]: (typeof STRINGS)[Subject]['en'];
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translation};
  }
}

export function createI18n(language: Language): i18n {
  const translation = Object.fromEntries(
    Object.entries(STRINGS).map(([subject, strings]) => [
      subject,
      strings[language],
    ]),
  );
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {[language]: {translation}},
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
