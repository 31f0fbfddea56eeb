import type {FastifyReply, RouteShorthandOptions} from 'fastify';
import type {ServerContext} from '../context';
import {renderLayout, type Page} from './layout';
import {getRequestLocale, type Locale} from './locale';

/** Open to guests, and left out of the OpenAPI document. */
export const PAGE_ROUTE_OPTIONS = {
  config: {access: 'public', isPage: true},
  schema: {hide: true},
} satisfies RouteShorthandOptions;

export function sendPage(
  {settings}: ServerContext,
  reply: FastifyReply,
  buildPage: (locale: Locale) => Page,
): FastifyReply {
  const locale = getRequestLocale(reply.request);
  const page = buildPage(locale);
  return reply
    .type('text/html; charset=utf-8')
    .header('content-language', locale.language)
    .header('vary', 'accept-language')
    .send(renderLayout(page, locale, settings.PUBLIC_URL).toString());
}
