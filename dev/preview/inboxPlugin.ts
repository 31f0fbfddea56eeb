import type {Plugin} from 'vite';
import {INBOX_PATH} from '../devEndpoints';
import type {Inbox} from '../inbox';

export function createInboxPlugin(inbox: Inbox): Plugin {
  return {
    name: 'inbox',
    configureServer({middlewares}) {
      middlewares.use(INBOX_PATH, (_request, response) => {
        response.setHeader('content-type', 'application/json');
        response.end(JSON.stringify(inbox.messages));
      });
    },
  };
}
