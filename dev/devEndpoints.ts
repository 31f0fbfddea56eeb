// Shared by the preview's server and its page.

export const INBOX_PATH = '/dev/inbox';
export const PUSH_PATH = '/dev/push';

export interface InboxMessage {
  id: number;
  to: string;
  subject: string;
  text: string;
}
