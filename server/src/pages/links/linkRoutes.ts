import {buildLinkPath} from '@bambalina/core/links/linkPaths';
import {LANGUAGES} from '@bambalina/core/text/language';
import {idSchema} from '@bambalina/core/validation/scalars';
import type {FastifyInstance, FastifyReply} from 'fastify';
import {getProductionDetail} from '../../catalogue/productionDetail';
import {getVenueDetail} from '../../catalogue/venueDetail';
import type {ServerContext} from '../../context';
import {commonErrors} from '../../http/errors';
import {getProfile} from '../../social/profiles';
import {getReview} from '../../social/review';
import {buildDrawnPosterPath} from '../posters/posterPath';
import {renderPosterPng} from '../posters/posterPng';
import {PAGE_ROUTE_OPTIONS, sendPage} from '../sendPage';
import {STATIC_HEADERS} from '../staticFiles';
import {buildProductionPage} from './productionPage';
import {buildProfilePage} from './profilePage';
import {buildTheaterEvent} from './theaterEvent';
import {buildVenuePage} from './venuePage';

function parseId(text: string): string {
  const {data: id} = idSchema.safeParse(text);
  if (!id) {
    throw commonErrors.notFound();
  }
  return id;
}

export function registerLinkRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {db, clock, settings} = context;

  /** Uses a wildcard, so that a truncated or extended link gets the not-found page. */
  function registerLink(
    kind: Parameters<typeof buildLinkPath>[0],
    handleLink: (id: string, reply: FastifyReply) => Promise<FastifyReply>,
  ): void {
    app.get<{Params: {'*': string}}>(
      buildLinkPath(kind, '*'),
      PAGE_ROUTE_OPTIONS,
      (request, reply) => handleLink(parseId(request.params['*']), reply),
    );
  }

  registerLink('production', async (id, reply) => {
    const production = await getProductionDetail(db, id, clock.now());
    const venue = await getVenueDetail(db, production.venue.id, clock.now());
    return sendPage(context, reply, locale => ({
      ...buildProductionPage(production, locale),
      structuredData: buildTheaterEvent(production, venue, {
        publicUrl: settings.PUBLIC_URL,
        language: locale.language,
      }),
    }));
  });

  registerLink('venue', async (id, reply) => {
    const venue = await getVenueDetail(db, id, clock.now());
    return sendPage(context, reply, locale => buildVenuePage(venue, locale));
  });

  registerLink('user', async (id, reply) => {
    const user = await getProfile(context, null, id);
    return sendPage(context, reply, locale => buildProfilePage(user, locale));
  });

  // Pages carry no review text, so a review's link leads to its production.
  registerLink('review', async (id, reply) => {
    const {production} = await getReview(context, null, id);
    return reply.redirect(buildLinkPath('production', production.id));
  });

  for (const language of LANGUAGES) {
    app.get<{Params: {id: string}}>(
      buildDrawnPosterPath(':id', language),
      PAGE_ROUTE_OPTIONS,
      async (request, reply) => {
        const id = parseId(request.params.id);
        const production = await getProductionDetail(db, id, clock.now());
        const png = await renderPosterPng(production, language);
        return reply.type('image/png').headers(STATIC_HEADERS).send(png);
      },
    );
  }
}
