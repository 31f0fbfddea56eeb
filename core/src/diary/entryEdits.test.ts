import {expect, test} from 'vitest';
import {buildEntryChanges} from './entryEdits';

const entry = {
  score: 9,
  reviewText: 'Great',
  hasSpoilers: false,
  visits: [
    {id: 'latest', seenOn: '2026-12-20', note: null},
    {id: 'first', seenOn: '2026-03-01', note: null},
  ],
};

test('values equal to the stored ones are not sent', () => {
  const edits = {score: 7, reviewText: 'Great', seenOn: '2026-12-20'};
  expect(buildEntryChanges('production', entry, edits)).toEqual([
    {kind: 'saveEntry', fields: {score: 7}},
  ]);
});

test('an unedited entry needs no write', () => {
  expect(buildEntryChanges('production', entry, {})).toEqual([]);
});

test('an unedited new entry is created with no fields', () => {
  expect(buildEntryChanges('production', null, {})).toEqual([
    {kind: 'saveEntry', fields: {}},
  ]);
});

test('the spoiler flag is sent with its text', () => {
  expect(buildEntryChanges('production', entry, {hasSpoilers: true})).toEqual([
    {kind: 'saveEntry', fields: {reviewText: 'Great', hasSpoilers: true}},
  ]);
});

test('a spoiler flag alone does not clear a review that is not loaded', () => {
  expect(buildEntryChanges('production', null, {hasSpoilers: true})).toEqual([
    {kind: 'saveEntry', fields: {}},
  ]);
});

test('the date edits the latest visit by its id', () => {
  expect(buildEntryChanges('production', entry, {seenOn: null})).toEqual([
    {kind: 'saveVisit', visitId: 'latest', fields: {seenOn: null}},
  ]);
});
