import {locale} from './locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageTag: 'en-GB'}, {languageTag: 'es-AR'}],
  getCountry: () => 'AR',
  getTimeZone: () => 'America/Argentina/Buenos_Aires',
  uses24HourClock: () => true,
}));

test('the language is the first preferred one, and the region is the phone’s own', () => {
  expect(locale.getSettings()).toEqual({
    languageTag: 'en-GB',
    countryCode: 'AR',
    timezone: 'America/Argentina/Buenos_Aires',
    uses24HourClock: true,
  });
});
