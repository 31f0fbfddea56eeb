import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const WORKLET_LIBRARIES =
  /node_modules\/react-native-(reanimated|gesture-handler|worklets)\//;
const WORKLET_SYNTAX =
  /['"]worklet['"]|useAnimated\w+\(|useDerivedValue\(|use\w+Gesture\(|Gesture\.\w+\(/;

/** Runs the Babel plugin that Reanimated needs, as Metro does for the phones. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {id: /\.[jt]sx?$/, code: WORKLET_SYNTAX},
      async handler(code, filename) {
        if (
          filename.includes('node_modules') &&
          !WORKLET_LIBRARIES.test(filename)
        ) {
          return null;
        }
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        });
        return {code: result?.code ?? code, map: null};
      },
    },
  };
}
