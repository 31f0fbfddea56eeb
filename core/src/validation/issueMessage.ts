import type {z} from 'zod';
import type {Language, LocalizedText} from '../text/language';

/** Options for `.refine()` that attach the message shown by forms and the API. */
export function withMessage(message: LocalizedText) {
  return {error: message.en, params: {message}, abort: true};
}

/** Returns undefined for zod's built-in checks, which carry no message of ours. */
export function getIssueMessage(
  issue: z.core.$ZodIssue,
  language: Language,
): string | undefined {
  if (issue.code !== 'custom') {
    return undefined;
  }
  const message: LocalizedText | undefined = issue.params?.message;
  return message?.[language];
}
