import {expect, test} from 'vitest';
import {listAreas} from './listing';

test('areas that differ only in case and accents are listed once, in order', () => {
  const cards = ['san nicolas', 'San Nicolás', null, 'Abasto'].map(area => ({
    venue: {area},
  }));
  expect(listAreas(cards)).toEqual(['Abasto', 'San Nicolás']);
});
