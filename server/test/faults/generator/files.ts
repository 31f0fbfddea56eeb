import fc from 'fast-check';
import Papa from 'papaparse';
import {buildXlsx} from '../../support/buildXlsx';
import {createSolidImage} from '../../support/images';
import {listBoundaryValues, sampleValues} from './badValues';

const CATALOGUE_ROW = {
  market: 'WE',
  venue: 'Globe',
  area: 'Soho',
  address: '21 New Globe Walk',
  lat: '51.5',
  lng: '-0.1',
  title: 'Macbeth',
  work: 'Macbeth',
  version: 'Revival',
  genres: 'drama',
  opening_date: '2027-01-01',
  closing_date: '2027-01-31',
  schedule: 'Sat 19:30',
  credits: 'Director: A. Name',
  synopsis: 'A tragedy',
  runtime: '120',
  ticket_url: 'https://tickets.example.com/macbeth',
};

const HISTORY_ROW = {
  title: 'King Lear',
  venue: '',
  date: '2026-12-20',
  score: '8',
  review: 'Great',
  note: 'Row F',
};

/** Returns truncated copies of `bytes`, and copies with one byte inverted. */
function listCorruptFiles(bytes) {
  const indexes = [0, ...sampleValues(fc.nat(bytes.length - 1), 4)];
  return indexes.flatMap(index => [
    bytes.subarray(0, index),
    bytes.with(index, ~bytes[index]),
  ]);
}

function buildTableFiles(row) {
  const validFile = Papa.unparse([row]);
  const workbook = buildXlsx({Sheet: [Object.keys(row), Object.values(row)]});
  const badCellFiles = Object.entries(row).flatMap(([column, cell]) =>
    listBoundaryValues(cell).map(value =>
      Papa.unparse([{...row, [column]: value}]),
    ),
  );
  const corruptFiles = [Buffer.from(validFile), workbook].flatMap(
    listCorruptFiles,
  );
  return {validFile, badFiles: [...badCellFiles, ...corruptFiles]};
}

const images = await Promise.all(
  ['jpeg', 'png', 'webp'].map(format =>
    createSolidImage().toFormat(format).toBuffer(),
  ),
);

/** An upload route gets the bad files of the first kind whose valid file it accepts. */
export const FILE_KINDS = [
  {validFile: images[0], badFiles: images.flatMap(listCorruptFiles)},
  buildTableFiles(HISTORY_ROW),
  buildTableFiles(CATALOGUE_ROW),
];
