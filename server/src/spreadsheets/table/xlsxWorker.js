// JavaScript, because Node 20 starts a worker thread without a TypeScript loader.
import {unzipSync, zipSync} from 'fflate';
import {Buffer} from 'node:buffer';
import {parentPort, workerData} from 'node:worker_threads';
import readXlsxFile from 'read-excel-file/universal';

const ERROR_CELL_PATTERN = /(<(?:\w+:)?c\s[^<>]*?)\bt=["']e["']/g;

/** The parser reads an error cell as empty. As a string cell, it keeps its text, such as #N/A. */
function retypeErrorCells(workbook) {
  const parts = unzipSync(workbook, {
    filter: ({name}) => /\.(xml|rels)$/.test(name),
  });
  for (const [name, bytes] of Object.entries(parts)) {
    // Latin-1 maps every byte to one character, so other bytes are unchanged.
    const xml = Buffer.from(bytes).toString('latin1');
    parts[name] = Buffer.from(
      xml.replace(ERROR_CELL_PATTERN, '$1t="str"'),
      'latin1',
    );
  }
  return zipSync(parts, {level: 0});
}

const sheets = await readXlsxFile(retypeErrorCells(workerData));

parentPort.postMessage(
  sheets.map(({sheet, data}) => ({
    name: sheet,
    rows: data
      .map((values, index) => ({rowNumber: index + 1, values}))
      .filter(({values}) => values.some(value => value !== null)),
  })),
);
