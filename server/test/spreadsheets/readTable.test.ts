import fc from 'fast-check';
import Papa from 'papaparse';
import {describe, expect, test} from 'vitest';
import {readTable} from '../../src/spreadsheets/table/readTable';
import {writeCsv} from '../../src/spreadsheets/table/writeCsv';
import {buildXlsx} from '../support/buildXlsx';

const COLUMN_HEADERS = {
  title: ['title', 'título'],
  seenOn: ['seen_on', 'fecha'],
};

function readContent(content) {
  return readTable(Buffer.from(content), COLUMN_HEADERS);
}

async function readCells(content) {
  return (await readContent(content)).rows.map(row => row.cells);
}

describe('CSV', () => {
  test.each([
    ['commas', 'title,seen_on\n"Hello, Dolly!",1'],
    ['semicolons', 'title;seen_on\nHello, Dolly!;1'],
    ['tabs', 'title\tseen_on\nHello, Dolly!\t1'],
    ['a separator line', 'sep=;\ntitle;seen_on\nHello, Dolly!;1'],
    [
      'a title with commas',
      'Plays, operas, revues\ntitle;seen_on\nHello, Dolly!;1',
    ],
    ['a byte order mark', '\ufeff"title";seen_on\nHello, Dolly!;1'],
    ['mixed line endings', 'title;seen_on\rHello, Dolly!;1\r\n;\n'],
    ['padded cells', 'title ; seen_on\n Hello,\u00a0Dolly! ; 1'],
    ['no known header', 'My list\nplay;when\nHello, Dolly!;1'],
  ])('a file with %s gives the same cells', async (_name, content) => {
    expect(await readCells(content)).toEqual([['Hello, Dolly!', '1']]);
  });

  test('headers match in any case, with or without accents and underscores', async () => {
    const {columns} = await readContent('TITULO,Seen On,Seat');

    expect(columns.map(column => column.key)).toEqual([
      'title',
      'seenOn',
      undefined,
    ]);
  });

  test('a column with values and no header is named by its letter', async () => {
    const {columns} = await readContent('title,,\nHamlet,Row F,');

    expect(columns.map(column => column.header)).toEqual(['title', 'B']);
  });

  test('row numbers are those that a spreadsheet shows', async () => {
    const {rows} = await readContent(
      'My shows\n\ntitle,seen_on\n"Two\nlines",1\n,\nHamlet,2',
    );

    expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
  });

  test('50,000 quoted rows are read whole', async () => {
    const cells = await readCells(
      `title,seen_on\n${'"a ""b""\nc","d,e"\n'.repeat(50_000)}`,
    );

    expect(cells).toHaveLength(50_000);
    expect(new Set(cells.flat())).toEqual(new Set(['a "b"\nc', 'd,e']));
  });

  test('an unclosed quotation mark is refused with its row', async () => {
    await expect(
      readContent('title,seen_on\nHamlet,1\n"Macbeth,2\nLear,3'),
    ).rejects.toThrow(/^Row 3 /);
  });
});

describe('.xlsx', () => {
  const sheet = [
    ['My shows'],
    [],
    ['Título', 'Fecha'],
    [1984, new Date('2008-06-04')],
  ];

  test('numbers and dates become text, under their real row numbers', async () => {
    const {rows} = await readContent(buildXlsx({Shows: sheet}));

    expect(rows).toEqual([{rowNumber: 4, cells: ['1984', '2008-06-04']}]);
  });

  test('a title that the program stored as a time keeps its text', async () => {
    const workbook = buildXlsx({
      Shows: [['title'], [new Date('1899-12-30T02:22Z')]],
    });

    expect(await readCells(workbook)).toEqual([['2:22']]);
  });

  test('a sheet of notes before the table is passed over', async () => {
    const workbook = buildXlsx({Notes: [['Read me'], ['first']], Shows: sheet});

    expect(await readCells(workbook)).toEqual([['1984', '2008-06-04']]);
  });

  test('tables on several sheets are refused by name', async () => {
    await expect(
      readContent(buildXlsx({London: sheet, Paris: sheet})),
    ).rejects.toThrow('(London, Paris)');
  });

  test('a small workbook that inflates past 100 MB is refused', async () => {
    const workbook = buildXlsx({Shows: [[' '.repeat(100 * 1024 * 1024)]]});

    await expect(readContent(workbook)).rejects.toMatchObject({
      code: 'workbook_too_large',
    });
  });
});

test.each([
  ['empty_file', '\n,,\n'],
  ['not_utf8', Buffer.from('título', 'latin1')],
  ['unreadable_workbook', 'PK\x03\x04 truncated'],
  ['too_many_rows', `title\n${'a\n'.repeat(50_001)}`],
  ['row_too_large', `title\n${'a'.repeat(65_536)}`],
  ['file_too_large', Buffer.alloc(10 * 1024 * 1024 + 1)],
])('a file is refused as %s', async (code, content) => {
  await expect(readContent(content)).rejects.toMatchObject({code});
});

describe('writeCsv', () => {
  test.each(['=1+1', '+54 11', '-ish', '@home', '=A1\nB'])(
    'the text %j does not start a formula',
    async text => {
      const {data} = Papa.parse(await writeCsv([[text]]));

      expect(data[0]).toEqual([`'${text}`]);
    },
  );

  test('any trimmed text reads back whole', async () => {
    const textArbitrary = fc
      .string({unit: fc.constantFrom(...`=+-@'",;\t\n aé🎭`)})
      .map(text => text.trim())
      .filter(Boolean);
    await fc.assert(
      fc.asyncProperty(fc.tuple(textArbitrary, textArbitrary), async row => {
        const csv = await writeCsv([['title', 'seen_on'], row]);
        expect(await readCells(csv)).toEqual([row]);
      }),
      {seed: 1},
    );
  });
});
