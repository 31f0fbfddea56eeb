import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';

// globalSetup.ts builds it.
const MAIN_PATH = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

/** Runs the production build in a child process. */
export function spawnServerProcess(variables) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: {...process.env, ...variables},
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => {
      output += chunk;
    });
  }

  return {
    exitCode,
    getOutput: () => output,
    sendSignal: signal => child.kill(signal),
    waitForUrl() {
      return new Promise((resolve, reject) => {
        child.stdout.on('data', function findUrl() {
          const url = output.match(/listening at (http:[^"]+)"/)?.[1];
          if (url) {
            child.stdout.off('data', findUrl);
            resolve(url);
          }
        });
        exitCode.then(code =>
          reject(new Error(`The server exited with code ${code}:\n${output}`)),
        );
      });
    },
  };
}
