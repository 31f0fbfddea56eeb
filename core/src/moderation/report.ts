import {z} from 'zod';
import {publicUserSchema} from '../accounts/user';
import {cardSchema} from '../catalogue/production';
import {createTextSchema} from '../validation/text';

const MAX_REPORT_REASON_LENGTH = 500;

/** The number of open reports that hides a review until an editor decides. */
export const HIDING_REPORT_COUNT = 3;

export const REPORT_STATUSES = ['open', 'upheld', 'dismissed'] as const;

const reportStatusSchema = z.enum(REPORT_STATUSES);

export const reportReasonSchema = createTextSchema(MAX_REPORT_REASON_LENGTH);
export const decisionSchema = reportStatusSchema.exclude(['open']);
export const caseStatusSchema = z.enum(['open', 'decided']);

const reportSchema = z.object({
  id: z.string(),
  reason: z.string(),
  reportedText: z.string(),
  status: reportStatusSchema,
  createdAt: z.string(),
});

/** The reports about one author's review of one production. */
export const moderationCaseSchema = z.object({
  id: z.string().describe('The id of the latest report'),
  status: caseStatusSchema,
  hidden: z.boolean(),
  author: publicUserSchema,
  authorSuspended: z.boolean(),
  production: cardSchema,
  currentText: z.string().nullable().describe('Null once it is deleted'),
  reports: z
    .array(reportSchema)
    .describe('Oldest first; an open case lists only its open reports'),
});

export type Decision = z.output<typeof decisionSchema>;
export type CaseStatus = z.output<typeof caseStatusSchema>;
export type Report = z.output<typeof reportSchema>;
export type ModerationCase = z.output<typeof moderationCaseSchema>;
