import { z } from '@hono/zod-openapi';
import { idSchema, instantSchema } from '../http/schemas.js';

export const submissionKindSchema = z.enum(['set', 'addition', 'correction']).openapi('SubmissionKind');

export const submissionSchema = z
  .object({
    id: idSchema,
    caseId: idSchema,
    threadId: idSchema,
    kind: submissionKindSchema,
    version: z.int().describe('Of the snapshot.'),
    fileCount: z.int().describe('Of the whole snapshot.'),
    addedDocumentIds: z.array(idSchema).describe('This and the next two lists are empty for a set.'),
    removedDocuments: z.array(z.object({ docCode: z.string(), fileName: z.string() })),
    changedAnswers: z.array(z.object({ fieldKey: z.string(), previousValue: z.string(), value: z.string() })),
    sentAt: instantSchema,
  })
  .openapi('Submission');

/** @typedef {z.infer<typeof submissionSchema>} Submission */
