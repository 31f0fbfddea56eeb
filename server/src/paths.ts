import {fileURLToPath} from 'node:url';

// src/ and dist/ are siblings, so these paths resolve from either.
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
export const STATIC_DIRECTORY = fileURLToPath(
  new URL('../static', import.meta.url),
);
