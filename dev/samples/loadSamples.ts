import {addDaysToDate, formatLocalDate} from '@bambalina/core/time/localDate';
import {readFile} from 'node:fs/promises';
import {productions} from '../../server/src/catalogue/tables';
import type {ServerContext} from '../../server/src/context';
import {importCatalogue} from '../../server/src/spreadsheets/importCatalogue';
import {createSampleUsers} from './createSampleUsers';
import {loadDiaries} from './loadDiaries';
import {loadSocialActivity} from './loadSocialActivity';

/** Replaces `{date-30}` with the date 30 days ago, and `{year-30}` with its year. */
function resolveDatePlaceholders(template: string, today: string): string {
  return template.replace(
    /\{(date|year)([+-]\d+)\}/g,
    (_match, unit: string, dayOffset: string) => {
      const date = addDaysToDate(today, Number(dayOffset));
      return unit === 'year' ? date.slice(0, 4) : date;
    },
  );
}

async function loadSeason(context: ServerContext): Promise<void> {
  const template = await readFile(
    new URL('season.csv', import.meta.url),
    'utf8',
  );
  const csv = resolveDatePlaceholders(
    template,
    formatLocalDate(context.clock.now()),
  );
  const {faults} = await importCatalogue(context, Buffer.from(csv), {
    language: 'en',
  });
  if (faults.length > 0) {
    throw new Error(`season.csv has faults: ${JSON.stringify(faults)}`);
  }
}

/** Loads the sample content, unless the database already has a catalogue. */
export async function loadSamples(context: ServerContext): Promise<void> {
  if ((await context.db.$count(productions)) > 0) {
    return;
  }
  await loadSeason(context);
  const users = await createSampleUsers(context);
  const reviews = await loadDiaries(context, users);
  await loadSocialActivity(context, users, reviews);
}
