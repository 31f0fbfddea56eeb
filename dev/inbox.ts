import {simpleParser} from 'mailparser';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {SMTPServer} from 'smtp-server';
import type {InboxMessage} from './devEndpoints';

export interface Inbox {
  smtpUrl: string;
  /** Newest first. */
  messages: InboxMessage[];
  getLatestCode(address: string): string;
  stop(): Promise<void>;
}

/** Starts a real SMTP server on loopback that keeps messages in memory. */
export async function startInbox(
  onMessage?: (message: InboxMessage) => void,
): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        for (const {address} of session.envelope.rcptTo) {
          const message = {id: messages.length, to: address, subject, text};
          messages.unshift(message);
          onMessage?.(message);
        }
        done();
      }, done);
    },
  });
  // A client that disconnects abruptly must not end the process.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    getLatestCode(address) {
      const [code] = messages
        .filter(({to}) => to === address)
        .flatMap(({subject}) => subject.match(/\d{6}/) ?? []);
      if (!code) {
        throw new Error(`The inbox has no sign-in code for ${address}.`);
      }
      return code;
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
