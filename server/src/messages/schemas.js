import { z } from '@hono/zod-openapi';
import { idSchema, instantSchema } from '../http/schemas.js';
import { caseStateSchema } from '../shared-cases/schemas.js';
import { submissionKindSchema } from '../submissions/schemas.js';
import { outcomeSchema } from '../sync/mutationSchema.js';

const detailsSchema = z
  .object({
    isAnswered: z.boolean(),
    sourceUrl: z.string().nullable(),
    screenLink: z.object({ route: z.string(), params: z.record(z.string(), z.string()).optional() }).nullable(),
    followUpQuestions: z.array(z.string()),
    quoteId: idSchema,
    caseId: idSchema,
    procedureCode: z.string(),
    submissionKind: submissionKindSchema,
    fileCount: z.int(),
    changedAnswerCount: z.int(),
    addedDocCodes: z.array(z.string()),
    state: caseStateSchema,
    outcome: outcomeSchema.nullable(),
    docCode: z.string(),
  })
  .partial()
  .describe(
    'By kind. answer: isAnswered, sourceUrl, screenLink, followUpQuestions. quoteAccepted: quoteId. ' +
      'caseShared: caseId, procedureCode. The following kinds have those two as well. ' +
      'submission: submissionKind, fileCount, changedAnswerCount, addedDocCodes. ' +
      'milestone: state, outcome. documentRequest: docCode.',
  );

export const messageSchema = z
  .object({
    id: idSchema,
    threadId: idSchema,
    sequence: z.int().describe('From 1, with no gaps within a thread.'),
    sender: z.enum(['user', 'office', 'advisor', 'ai']),
    kind: z.enum([
      'text',
      'answer',
      'quote',
      'quoteAccepted',
      'caseShared',
      'submission',
      'milestone',
      'documentRequest',
    ]),
    text: z.string(),
    photoKey: idSchema.nullable().describe('The fileId of an uploaded JPEG.'),
    quoteJpy: z.int().nullable(),
    details: detailsSchema,
    sentAt: instantSchema,
  })
  .openapi('Message');

/** @typedef {z.infer<typeof messageSchema>} Message */
