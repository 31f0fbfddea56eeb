import {routes} from '@bambalina/core/api/routes';
import {LINK_SEGMENTS, PAGE_PATHS} from '@bambalina/core/links/linkPaths';

/** Serves the API on the preview's origin, which passkeys need and which avoids CORS. */
export function createApiProxy(serverUrl: string): Record<string, string> {
  const paths = [
    ...Object.values(routes).map(({path}) => path),
    ...Object.values(PAGE_PATHS),
  ];
  const segments = new Set([
    ...paths.map(path => path.split('/')[1]),
    ...Object.values(LINK_SEGMENTS),
    'openapi.json',
    'static',
  ]);
  return {[`^/(${[...segments].join('|')})([/?]|$)`]: serverUrl};
}
