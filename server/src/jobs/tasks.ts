import type {TaskList} from 'graphile-worker';
import {deleteExpiredRecords} from '../accounts/expiredRecords';
import {sendPasskeyMail} from '../accounts/passkeys/passkeyMail';
import {refreshCatalogue} from '../catalogue/refreshCatalogue';
import type {ServerContext} from '../context';
import {deleteAbandonedImages} from '../images/unusedImages';
import {sendPush} from '../notifications/sendPush';

export function createTaskList(context: ServerContext) {
  return {
    refreshCatalogue: () => refreshCatalogue(context),
    deleteExpiredRecords: () => deleteExpiredRecords(context),
    deleteAbandonedImages: () => deleteAbandonedImages(context),
    sendPasskeyMail: (payload: unknown) => sendPasskeyMail(context, payload),
    sendPush: (payload: unknown) => sendPush(context, payload),
  } satisfies TaskList;
}

export type TaskName = keyof ReturnType<typeof createTaskList>;

/** These run at start and on every hour, once across all server processes. */
export const HOURLY_TASKS: TaskName[] = [
  'refreshCatalogue',
  'deleteExpiredRecords',
  'deleteAbandonedImages',
];
