import {resolve} from 'node:path';

/** npm runs scripts in the project root, and sets INIT_CWD to the caller's directory. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
