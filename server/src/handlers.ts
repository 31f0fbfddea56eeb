import type {Routes} from '@bambalina/core/api/routes';
import {createAccountHandlers} from './accounts/handlers';
import {createPasskeyHandlers} from './accounts/passkeys/handlers';
import {createCatalogueHandlers} from './catalogue/handlers';
import type {ServerContext} from './context';
import {createDiaryHandlers} from './diary/handlers';
import {createEditorHandlers} from './editor/handlers';
import {createHealthHandlers} from './health/handlers';
import {createHistoryHandlers} from './history/handlers';
import type {Handlers} from './http/handler';
import {createImageHandlers} from './images/handlers';
import {createModerationHandlers} from './moderation/handlers';
import {createNotificationHandlers} from './notifications/handlers';
import {createSocialHandlers} from './social/handlers';
import {createSpreadsheetHandlers} from './spreadsheets/handlers';
import {createTripHandlers} from './trips/handlers';

/** A route without a handler fails the type check. */
export function createHandlers(context: ServerContext): Handlers<Routes> {
  return {
    ...createHealthHandlers(context),
    ...createCatalogueHandlers(context),
    ...createAccountHandlers(context),
    ...createPasskeyHandlers(context),
    ...createDiaryHandlers(context),
    ...createHistoryHandlers(context),
    ...createSocialHandlers(context),
    ...createNotificationHandlers(context),
    ...createModerationHandlers(context),
    ...createImageHandlers(context),
    ...createEditorHandlers(context),
    ...createSpreadsheetHandlers(context),
    ...createTripHandlers(context),
  };
}
