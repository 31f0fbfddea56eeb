import type {FastifyInstance} from 'fastify';
import {readFile} from 'node:fs/promises';
import {basename, join} from 'node:path';
import {STATIC_DIRECTORY} from '../paths';
import {FONT_FILES} from './fonts';
import {PAGE_ROUTE_OPTIONS} from './sendPage';

const STATIC_FILES = [
  {path: join(STATIC_DIRECTORY, 'base.css'), type: 'text/css'},
  {path: join(STATIC_DIRECTORY, 'links.css'), type: 'text/css'},
  {path: join(STATIC_DIRECTORY, 'mark.svg'), type: 'image/svg+xml'},
  {path: FONT_FILES.regular, type: 'font/woff2'},
  {path: FONT_FILES.semiBold, type: 'font/woff2'},
  {path: FONT_FILES.extraBold, type: 'font/woff2'},
];

export const STATIC_HEADERS = {
  'cache-control': 'public, max-age=3600',
  // Link previews embed the icon and posters from other origins.
  'cross-origin-resource-policy': 'cross-origin',
};

export async function registerStaticFiles(app: FastifyInstance): Promise<void> {
  for (const {path, type} of STATIC_FILES) {
    const bytes = await readFile(path);
    app.get(
      `/static/${basename(path)}`,
      PAGE_ROUTE_OPTIONS,
      (_request, reply) => reply.type(type).headers(STATIC_HEADERS).send(bytes),
    );
  }
}
