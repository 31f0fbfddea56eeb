import type {
  PushMessage,
  PushSender,
} from '@bambalina/core/notifications/PushGateway';

export interface LocalPush extends PushSender {
  register(token: string): void;
  unregister(token: string): void;
  listTokens(): string[];
  /** Queues `message` for the phone of `token`. Tests call it to push any event. */
  emit(token: string, message: PushMessage): void;
  /** Returns the queued messages of `token` and empties its queue. */
  takeMessages(token: string): PushMessage[];
}

/** Stands in for a push vendor. A message to an unregistered token is dropped. */
export function createLocalPush(): LocalPush {
  const queuesByToken = new Map<string, PushMessage[]>();

  function emit(token: string, message: PushMessage): void {
    queuesByToken.get(token)?.push(message);
  }

  return {
    register(token) {
      queuesByToken.set(token, queuesByToken.get(token) ?? []);
    },
    unregister(token) {
      queuesByToken.delete(token);
    },
    listTokens: () => [...queuesByToken.keys()],
    emit,
    send: async ({token}, message) => emit(token, message),
    takeMessages: token => queuesByToken.get(token)?.splice(0) ?? [],
  };
}
