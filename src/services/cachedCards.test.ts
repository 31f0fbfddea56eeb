import {QueryClient} from '@tanstack/react-query';
import {findCachedCard, findListedVenue} from './cachedCards';
import {catalogueKeys} from './queryKeys';

const utcOffsets = [{minutes: -180, until: null}];
const card = {id: 'gaviota', venue: {id: 'colon', name: 'Teatro Colón'}};
const listingCard = {...card, localStartTimes: ['2027-01-10T20:30']};
const otherCard = {id: 'hamlet', venue: {id: 'maipo'}, localStartTimes: []};

const queryClient = new QueryClient();

function cacheListing() {
  queryClient.setQueryData(catalogueKeys.listing('BUE'), {
    items: [otherCard, listingCard],
    utcOffsets,
  });
}

beforeEach(() => {
  queryClient.setQueryData(catalogueKeys.search('gav'), {productions: [card]});
});
afterEach(() => queryClient.clear());

test('a card is found among search results', () => {
  expect(findCachedCard(queryClient, card.id)).toEqual({card});
});

test('a listing card is preferred, because it has start times', () => {
  cacheListing();
  expect(findCachedCard(queryClient, card.id).upcoming).toEqual({
    startTimes: ['2027-01-10T20:30'],
    utcOffsets,
  });
});

test('a venue is rebuilt from its own listing cards', () => {
  cacheListing();
  expect(findListedVenue(queryClient, 'colon')).toMatchObject({
    name: 'Teatro Colón',
    productions: [listingCard],
  });
});
