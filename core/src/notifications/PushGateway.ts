export interface PushMessage {
  title: string;
  body: string;
  /** Link path that a press opens, from `buildLinkPath`. */
  path: string;
}

/** The phone's half of push delivery. No implementation ships. */
export interface PushGateway {
  /** Resolves to the vendor's token for this installation. */
  getToken(): Promise<string>;
  /** Starts delivery of the messages addressed to `token`. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Returns a function that removes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/** The server's half of push delivery. A rejection makes the job retry. */
export interface PushSender {
  send(
    recipient: {token: string; platform: string},
    message: PushMessage,
  ): Promise<void>;
}
