import react from '@vitejs/plugin-react';
import {fileURLToPath} from 'node:url';
import type {InlineConfig} from 'vite';
import {createWorkletsPlugin} from './workletsPlugin';

// The `.web` variants are the libraries' own; the app has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// React Native libraries ship JSX in .js files.
const MODULE_TYPES = {'.js': 'jsx'} as const;

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    mode,
    define,
    configFile: false,
    logLevel: 'warn',
    root: fileURLToPath(new URL('../web', import.meta.url)),
    cacheDir: fileURLToPath(
      new URL('../../node_modules/.vite/preview', import.meta.url),
    ),
    plugins: [react(), createWorkletsPlugin()],
    resolve: {
      alias: {'react-native': 'react-native-web'},
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions: EXTENSIONS},
        moduleTypes: MODULE_TYPES,
        transform: {define},
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: {pluginTimings: false},
      },
    },
  };
}
