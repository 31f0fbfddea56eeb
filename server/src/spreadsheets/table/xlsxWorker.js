// JavaScript, because Node 20 starts a worker thread without a TypeScript loader.
import {parentPort, workerData} from 'node:worker_threads';
import readXlsxFile from 'read-excel-file/universal';

const sheets = await readXlsxFile(workerData);

parentPort.postMessage(
  sheets.map(({sheet, data}) => ({
    name: sheet,
    rows: data
      .map((values, index) => ({rowNumber: index + 1, values}))
      .filter(({values}) => values.some(value => value !== null)),
  })),
);
