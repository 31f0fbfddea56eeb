import {build} from 'esbuild';
import {readFile, rm} from 'node:fs/promises';

const {dependencies} = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', {recursive: true, force: true});
await build({
  entryPoints: {
    main: 'src/main.ts',
    admin: 'src/admin/main.ts',
    xlsxWorker: 'src/spreadsheets/table/xlsxWorker.js',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // @bambalina/core is TypeScript source, so it is the one bundled dependency.
  external: Object.keys(dependencies).filter(
    name => name !== '@bambalina/core',
  ),
  logLevel: 'info',
});
