import {describe, expect, test} from 'vitest';
import {setUpTestServer} from '../support/setUpTestServer';
import {importLines} from './importLines';

const server = setUpTestServer();

describe('productions', () => {
  const HEADER = 'market,venue,title,opening_date,closing_date';

  function importRuns(...runs) {
    return importLines(
      server,
      HEADER,
      ...runs.map(run => `WE,Lyric,Hamlet,${run}`),
    );
  }

  async function listOpeningDates() {
    const rows = await server.query(
      'select opening_date::text from productions order by 1',
    );
    return rows.map(row => row.opening_date);
  }

  test('a corrected opening date makes no duplicate', async () => {
    await importRuns('2020-03-01,2020-06-01');

    await importRuns('2020-02-20,2020-06-01');

    expect(await listOpeningDates()).toEqual(['2020-02-20']);
  });

  test('a later run of the same title is a new production', async () => {
    await importRuns('2020-03-01,2020-06-01');

    await importRuns('2024-03-01,');

    expect(await listOpeningDates()).toEqual(['2020-03-01', '2024-03-01']);
  });

  test('an overlapping row cannot take a run that a later row matches exactly', async () => {
    await importRuns('2020-03-01,');

    const {changes} = await importRuns('2024-03-01,', '2020-03-01,2020-06-01');

    expect(changes).toMatchObject([
      {row: 3, action: 'changed', columns: ['closing_date']},
      {row: 2, action: 'created'},
    ]);
  });

  test('a row that overlaps two stored runs is a fault', async () => {
    await importRuns('2020-03-01,2020-06-01', '2021-03-01,2021-06-01');

    const {faults} = await importRuns('2020-04-01,2021-04-01');

    expect(faults).toMatchObject([{row: 2, column: 'opening_date'}]);
  });

  test('an id lets a production be renamed and moved', async () => {
    const {id} = await server.createProduction({title: 'Hamlet'});

    await importLines(
      server,
      `${HEADER},id`,
      `BWY,Booth,The Dane,2020-01-01,,${id}`,
    );

    const {body} = await server.guest.get(`/productions/${id}`);
    expect(body).toMatchObject({title: 'The Dane', venue: {name: 'Booth'}});
  });

  test('an id on two rows is a fault', async () => {
    const {id} = await server.createProduction();

    const {faults} = await importLines(
      server,
      `${HEADER},id`,
      `WE,Lyric,Hamlet,2020-01-01,,${id}`,
      `WE,Lyric,Lear,2021-01-01,,${id}`,
    );

    expect(faults).toMatchObject([{row: 3, column: 'id'}]);
  });
});

describe('venues', () => {
  test('one name in two markets is two venues', async () => {
    const {counts} = await importLines(
      server,
      'market,venue',
      'WE,Lyric',
      'BWY,Lyric',
      'WE,LYRIC',
    );

    expect(counts.venue.created).toBe(2);
  });

  test('an id lets a venue be renamed', async () => {
    const {id} = await server.createVenue({name: 'Queen’s'});

    await importLines(server, 'market,venue,id', `WE,Sondheim,${id}`);

    expect(
      await server.query('select id, name, folded_name from venues'),
    ).toEqual([{id, name: 'Sondheim', folded_name: 'sondheim'}]);
  });

  test('the old name of a renamed venue is a fault', async () => {
    const {id} = await server.createVenue({name: 'Queen’s'});

    const {faults} = await importLines(
      server,
      'market,venue,id',
      'WE,Queens,',
      `WE,Sondheim,${id}`,
    );

    expect(faults).toMatchObject([{row: 2, column: 'venue'}]);
  });

  test('a rename to the name of another venue is a fault', async () => {
    await server.createVenue({name: 'Lyric'});
    const {id} = await server.createVenue({name: 'Apollo'});

    const {faults} = await importLines(
      server,
      'market,venue,id',
      `WE,Lyric,${id}`,
    );

    expect(faults).toMatchObject([{row: 2, column: 'venue'}]);
  });
});

describe('works', () => {
  /** Imports one production of Chicago per cell, each at its own venue. */
  function importGenres(...genreCells) {
    return importLines(
      server,
      'market;venue;title;opening_date;genres',
      ...genreCells.map(
        (genres, index) => `BWY;Venue ${index};Chicago;2020-01-01;${genres}`,
      ),
    );
  }

  async function listWorkGenres() {
    const rows = await server.query(
      'select genres::text[] from works order by 1',
    );
    return rows.map(row => row.genres);
  }

  test('the play Chicago and the musical are two works', async () => {
    await importGenres('drama', 'musical');

    expect(await listWorkGenres()).toEqual([['drama'], ['musical']]);
  });

  test('a new production joins the work with its name and first genre', async () => {
    await importGenres('musical');

    await importGenres('musical', 'Musical, Comedia');

    expect(await listWorkGenres()).toEqual([['musical', 'comedy']]);
  });

  test('a corrected genre changes the work of a single production', async () => {
    await importGenres('drama');

    await importGenres('musical');

    expect(await listWorkGenres()).toEqual([['musical']]);
  });

  test('a corrected genre leaves the work of other versions alone', async () => {
    await importGenres('drama', 'drama');

    await importGenres('musical');

    expect(await listWorkGenres()).toEqual([['drama'], ['musical']]);
  });

  test('rows that disagree on genres change nothing the second time', async () => {
    const genreCells = ['musical, dance', '', 'musical, comedy', 'drama'];
    await importGenres(...genreCells);

    expect((await importGenres(...genreCells)).changes).toEqual([]);
  });
});
