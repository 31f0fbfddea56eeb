import {emailCodeSchema, emailSchema} from '@bambalina/core/accounts/fields';
import {PAGE_PATHS} from '@bambalina/core/links/linkPaths';
import type {FastifyInstance, RouteShorthandOptions} from 'fastify';
import {z} from 'zod';
import {deleteAccountWithEmailCode} from '../../accounts/deleteAccount';
import {sendEmailCode} from '../../accounts/emailCodes';
import type {ServerContext} from '../../context';
import {getClientIp} from '../../http/accessControl';
import {prepareErrorReply} from '../../http/errorHandler';
import {getRequestLanguage} from '../../http/requestLanguage';
import type {Page} from '../layout';
import type {Locale} from '../locale';
import {PAGE_ROUTE_OPTIONS, sendPage} from '../sendPage';
import {
  buildCodeFormPage,
  buildDeletedPage,
  buildEmailFormPage,
  CONFIRMATION_PATH,
  type FormState,
} from './deletionPages';

const emailFormSchema = z.object({email: emailSchema});
const codeFormSchema = emailFormSchema.extend({code: emailCodeSchema});
const refusedFormSchema = z.object({email: z.string()}).catch({email: ''});

export function registerDeletionRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  /** Any refusal shows the form again, with its address and the message. */
  function buildFormOptions(
    bodySchema: z.ZodType,
    buildFormPage: (form: FormState, locale: Locale) => Page,
  ): RouteShorthandOptions {
    return {
      ...PAGE_ROUTE_OPTIONS,
      schema: {...PAGE_ROUTE_OPTIONS.schema, body: bodySchema},
      errorHandler(error, request, reply) {
        const {message} = prepareErrorReply(error, request, reply);
        const {email} = refusedFormSchema.parse(request.body);
        sendPage(context, reply, locale =>
          buildFormPage({email, errorMessage: message}, locale),
        );
      },
    };
  }

  app.get(PAGE_PATHS.deleteAccount, PAGE_ROUTE_OPTIONS, (_request, reply) =>
    sendPage(context, reply, locale => buildEmailFormPage({email: ''}, locale)),
  );

  app.post<{Body: z.output<typeof emailFormSchema>}>(
    PAGE_PATHS.deleteAccount,
    buildFormOptions(emailFormSchema, buildEmailFormPage),
    async (request, reply) => {
      const {email} = request.body;
      await sendEmailCode(
        context,
        {email, purpose: 'accountDeletion'},
        {ip: getClientIp(request), language: getRequestLanguage(request)},
      );
      return sendPage(context, reply, locale =>
        buildCodeFormPage({email}, locale),
      );
    },
  );

  app.get(CONFIRMATION_PATH, PAGE_ROUTE_OPTIONS, (_request, reply) =>
    reply.redirect(PAGE_PATHS.deleteAccount),
  );

  app.post<{Body: z.output<typeof codeFormSchema>}>(
    CONFIRMATION_PATH,
    buildFormOptions(codeFormSchema, buildCodeFormPage),
    async ({body}, reply) => {
      await deleteAccountWithEmailCode(context, body.email, body.code);
      return sendPage(context, reply, buildDeletedPage);
    },
  );
}
