import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {exitWithError} from '../../src/exitWithError';
import {createTemplateDatabase} from './testDatabase';

export default async function setUp() {
  // The fault tests run the production build.
  await promisify(execFile)(process.execPath, ['build.js'], {
    cwd: new URL('../..', import.meta.url),
  });
  return createTemplateDatabase().catch(exitWithError);
}
