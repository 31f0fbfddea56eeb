import type {Connect, Plugin} from 'vite';
import {PUSH_PATH} from '../devEndpoints';
import type {LocalPush} from '../localPush';

/** Serves `PUSH_PATH/<token>`: PUT registers, DELETE unregisters, POST takes the messages. */
export function createPushPlugin(push: LocalPush): Plugin {
  function addMiddleware({middlewares}: {middlewares: Connect.Server}): void {
    middlewares.use(PUSH_PATH, ({method, url = '/'}, response) => {
      const token = url.slice(1);
      if (method === 'PUT') {
        push.register(token);
      } else if (method === 'DELETE') {
        push.unregister(token);
      } else if (method === 'POST') {
        response.setHeader('content-type', 'application/json');
        response.write(JSON.stringify(push.takeMessages(token)));
      }
      response.end();
    });
  }

  return {
    name: 'push',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}
