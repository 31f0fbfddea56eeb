import type {
  PushGateway,
  PushMessage,
} from '@bambalina/core/notifications/PushGateway';
import {PUSH_PATH} from '../devEndpoints';

const TOKEN_KEY = 'push-token';

// Polling holds no connection open: a browser allows only six per origin, across tabs.
const POLL_INTERVAL_MS = 1500;

const handlers = new Set<(message: PushMessage) => void>();
let registration: {url: string; timerId: number} | undefined;

async function pollMessages(url: string): Promise<void> {
  const messages: PushMessage[] = await fetch(url, {method: 'POST'})
    .then(response => response.json())
    .catch(() => []);
  for (const message of messages) {
    handlers.forEach(handler => handler(message));
  }
}

/** The phone's half of the local push in dev/localPush.ts. */
export const browserPush: PushGateway = {
  async getToken() {
    const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
    localStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  async register(token) {
    const url = `${PUSH_PATH}/${token}`;
    registration ??= {
      url,
      timerId: window.setInterval(() => {
        if (navigator.onLine) {
          void pollMessages(url);
        }
      }, POLL_INTERVAL_MS),
    };
    await fetch(url, {method: 'PUT'});
  },
  async unregister() {
    if (registration) {
      const {url, timerId} = registration;
      registration = undefined;
      window.clearInterval(timerId);
      await fetch(url, {method: 'DELETE'});
    }
  },
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
