import {exitWithError} from '../../src/exitWithError';
import {createTemplateDatabase} from './testDatabase';

export default function setUp() {
  return createTemplateDatabase().catch(exitWithError);
}
