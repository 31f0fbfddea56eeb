import {PAGE_PATHS} from '@bambalina/core/links/linkPaths';
import formBody from '@fastify/formbody';
import type {FastifyError, FastifyInstance} from 'fastify';
import type {ServerContext} from '../context';
import {prepareErrorReply} from '../http/errorHandler';
import {registerDeletionRoutes} from './deletion/deletionRoutes';
import {buildCommunityRulesPage} from './documents/communityRulesPage';
import {buildContactPage} from './documents/contactPage';
import {buildHomePage} from './documents/homePage';
import {buildPrivacyPage} from './documents/privacyPage';
import {buildErrorPage} from './errorPage';
import type {Page} from './layout';
import {registerLinkRoutes} from './links/linkRoutes';
import type {Locale} from './locale';
import {PAGE_ROUTE_OPTIONS, sendPage} from './sendPage';
import {registerStaticFiles} from './staticFiles';

function registerDocumentRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const buildersByPath: Record<string, (locale: Locale) => Page> = {
    '/': buildHomePage,
    [PAGE_PATHS.privacy]: buildPrivacyPage,
    [PAGE_PATHS.communityRules]: buildCommunityRulesPage,
    [PAGE_PATHS.contact]: locale => buildContactPage(context.settings, locale),
  };
  for (const [path, buildPage] of Object.entries(buildersByPath)) {
    app.get(path, PAGE_ROUTE_OPTIONS, (_request, reply) =>
      sendPage(context, reply, buildPage),
    );
  }
}

/** The pages are encapsulated, so form bodies and HTML errors stay out of the API. */
export async function registerPages(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await app.register(async pages => {
    pages.setErrorHandler<FastifyError>((error, request, reply) => {
      const {message} = prepareErrorReply(error, request, reply);
      return sendPage(context, reply, locale =>
        buildErrorPage(reply.statusCode, message, locale),
      );
    });
    pages.removeAllContentTypeParsers();
    await pages.register(formBody);
    await registerStaticFiles(pages);
    registerDocumentRoutes(pages, context);
    registerLinkRoutes(pages, context);
    registerDeletionRoutes(pages, context);
  });
}
