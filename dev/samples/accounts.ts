import type {Market} from '@bambalina/core/catalogue/markets';

export interface SamplePerson {
  email: string;
  handle: string;
  displayName: string;
  homeMarket: Market;
}

function definePerson(
  displayName: string,
  handle: string,
  homeMarket: Market,
): SamplePerson {
  return {
    email: `${handle}@example.com`,
    handle: `${handle}_sample`,
    displayName,
    homeMarket,
  };
}

export const SAMPLE_REGULAR = definePerson('Inés Duarte', 'ines', 'BUE');
export const SAMPLE_EDITOR = definePerson('Edith Marlow', 'editor', 'WE');
export const SAMPLE_FRIEND = definePerson('Tomás Rey', 'tomas', 'WE');

/** Invented people. They sign in as anyone does, with a code from the inbox. */
export const SAMPLE_PEOPLE = [
  SAMPLE_REGULAR,
  SAMPLE_FRIEND,
  SAMPLE_EDITOR,
  definePerson('Maya Okafor', 'maya', 'BWY'),
  definePerson('Julián Paz', 'julian', 'BUE'),
  definePerson('Priya Nair', 'priya', 'WE'),
  definePerson('Sam Whitaker', 'sam', 'BWY'),
  definePerson('Valentina Sosa', 'valentina', 'BUE'),
  definePerson('Noah Feld', 'noah', 'BWY'),
  definePerson('Rocío Benítez', 'rocio', 'BUE'),
  definePerson('Ellis Hart', 'ellis', 'WE'),
  definePerson('Grace Lim', 'grace', 'BWY'),
];

/** The accounts that the preview suggests. */
export const SAMPLE_ACCOUNTS = [
  {
    email: SAMPLE_REGULAR.email,
    description: 'A regular with a diary and friends',
  },
  {email: SAMPLE_FRIEND.email, description: 'Her friend, for a second window'},
  {email: SAMPLE_EDITOR.email, description: 'A catalogue editor'},
];
