// Shared by the preview's server and its page.

export const INBOX_PATH = '/dev/inbox';

export interface InboxMessage {
  id: number;
  to: string;
  subject: string;
  text: string;
}
