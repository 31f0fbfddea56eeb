import {useEffect, useState} from 'react';
import {INBOX_PATH, type InboxMessage} from '../devEndpoints';
import {SAMPLE_ACCOUNTS} from '../samples/accounts';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 3;

function useInboxMessages(): InboxMessage[] {
  const [messages, setMessages] = useState<InboxMessage[]>([]);
  useEffect(() => {
    async function pollInbox() {
      if (
        navigator.onLine &&
        document.getElementById('dev-panel')?.checkVisibility()
      ) {
        const response = await fetch(INBOX_PATH);
        setMessages(await response.json());
      }
    }
    const timer = setInterval(
      () => pollInbox().catch(() => setMessages([])),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return messages;
}

export function DevPanel() {
  const messages = useInboxMessages();
  return (
    <>
      <h2>Browser preview</h2>
      <p>
        The theatres are real. Every show, person and review here is sample
        content.
      </p>
      <h2>Inbox</h2>
      {messages.length === 0 && (
        <p>Sign in with any address, and its code arrives here.</p>
      )}
      <ul>
        {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({id, to, subject}) => (
          <li key={id}>
            <strong>{subject}</strong>
            {to}
          </li>
        ))}
      </ul>
      <h2>Sample accounts</h2>
      <ul>
        {SAMPLE_ACCOUNTS.map(({email, description}) => (
          <li key={email}>
            <strong>{email}</strong>
            {description}
          </li>
        ))}
      </ul>
      <h2>Push</h2>
      <p>
        Sign in, open the bell and turn on notifications. Then follow that
        account from a private window.
      </p>
    </>
  );
}
