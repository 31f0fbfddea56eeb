import {historyOptionsSchema} from '@bambalina/core/history/options';
import type {historyRoutes} from '@bambalina/core/history/routes';
import type {FastifyRequest} from 'fastify';
import type {ServerContext} from '../context';
import {runTransaction} from '../database/transaction';
import type {Handlers} from '../http/handler';
import {parseUploadOptions, readUploadedFile} from '../http/upload';
import {consumeQuota} from '../quotas/quotas';
import {exportHistory} from './exportHistory';
import {exportLeftOutRows} from './exportLeftOutRows';
import {readHistoryFile} from './file/readHistoryFile';
import {importHistory} from './importHistory';
import {previewHistory} from './previewHistory';

export function createHistoryHandlers(
  context: ServerContext,
): Handlers<typeof historyRoutes> {
  const {db, clock} = context;

  async function receiveFile(request: FastifyRequest, userId: string) {
    const upload = await readUploadedFile(request);
    await runTransaction(db, tx =>
      consumeQuota(context, tx, {
        name: 'historyUploadsPerUser',
        subject: userId,
      }),
    );
    const options = parseUploadOptions(upload, historyOptionsSchema);
    return readHistoryFile(upload.bytes, options, clock.now());
  }

  return {
    previewHistory: async ({user, request}) =>
      previewHistory(context, user.id, await receiveFile(request, user.id)),
    importHistory: async ({user, request}) =>
      importHistory(context, user.id, await receiveFile(request, user.id)),
    async exportLeftOutRows({user, request, language}) {
      const file = await receiveFile(request, user.id);
      return exportLeftOutRows(db, user.id, file, language);
    },
    exportHistory: ({user, language}) => exportHistory(db, user.id, language),
  };
}
