import {build} from 'vite';
import {createViteConfig} from '../../dev/preview/viteConfig';
import {exitWithError} from '../../server/src/exitWithError';
import {createTemplateDatabase} from '../../server/test/support/testDatabase';

export default async function setUp() {
  await build(createViteConfig('production'));
  return createTemplateDatabase().catch(exitWithError);
}
