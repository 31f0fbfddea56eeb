import {build} from 'esbuild';
import {readFile, rm} from 'node:fs/promises';
import {parseArgs} from 'node:util';

const {dependencies} = JSON.parse(await readFile('package.json', 'utf8'));

const {values: options} = parseArgs({
  options: {
    main: {type: 'string', default: 'src/main.ts'},
    outdir: {type: 'string', default: 'dist'},
  },
});

await rm(options.outdir, {recursive: true, force: true});
await build({
  entryPoints: {
    main: options.main,
    admin: 'src/admin/main.ts',
    xlsxWorker: 'src/spreadsheets/table/xlsxWorker.js',
  },
  outdir: options.outdir,
  // Otherwise esbuild reads the app's, which a server-only install cannot resolve.
  tsconfig: 'tsconfig.json',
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
