import {importCatalogue} from '../../src/spreadsheets/importCatalogue';

/** Imports CSV lines with no HTTP request, which spares each test a sign-in. */
export function importLines(server, ...lines) {
  return importCatalogue(server.context, Buffer.from(lines.join('\n')), {
    language: 'en',
  });
}
