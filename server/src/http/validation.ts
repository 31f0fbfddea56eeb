import type {Language} from '@bambalina/core/text/language';
import {getIssueMessage} from '@bambalina/core/validation/issueMessage';
import {z} from 'zod';
import {HttpError} from './errors';

const ZOD_LOCALES = {en: z.locales.en(), es: z.locales.es()};
const MAX_REPORTED_ISSUE_COUNT = 3;

function describeIssue(issue: z.core.$ZodIssue, language: Language): string {
  const fieldPrefix = issue.path.length > 0 ? `${issue.path.join('.')}: ` : '';
  return getIssueMessage(issue, language) ?? `${fieldPrefix}${issue.message}.`;
}

function describeInvalidInput(
  schema: z.ZodType,
  input: unknown,
  language: Language,
): string {
  const {error} = schema.safeParse(input, {
    error: ZOD_LOCALES[language].localeError,
  });
  return (error?.issues ?? [])
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => describeIssue(issue, language))
    .join(' ');
}

export function createInputError(schema: z.ZodType, input: unknown): HttpError {
  return new HttpError(400, 'invalid_input', {
    en: describeInvalidInput(schema, input, 'en'),
    es: describeInvalidInput(schema, input, 'es'),
  });
}

export function compileValidator({schema}: {schema: z.ZodType}) {
  const compiledSchema = z.compile(schema);
  return (requestPart: unknown) => {
    // A request without a body counts as one with no fields.
    const input = requestPart ?? {};
    const result = compiledSchema.safeParse(input);
    return result.success
      ? {value: result.data}
      : {error: createInputError(schema, input)};
  };
}
