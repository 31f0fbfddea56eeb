import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type {Locale} from '../Device';

const FALLBACK_LANGUAGE_TAG = 'es';

export const locale: Locale = {
  getSettings: () => ({
    languageTag: getLocales()[0]?.languageTag ?? FALLBACK_LANGUAGE_TAG,
    countryCode: getCountry(),
    timezone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
  }),
};
