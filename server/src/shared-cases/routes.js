import { z } from '@hono/zod-openapi';
import { MAX_MESSAGE_LENGTH } from '@sorotta/domain/limits.js';
import { FILE_MEDIA_TYPES } from '../files/routes.js';
import { defineRoute } from '../http/defineRoute.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createTextSchema, dateSchema, idSchema, instantSchema } from '../http/schemas.js';
import { messageEventSchema } from '../messages/routes.js';
import { submissionSchema } from '../submissions/schemas.js';
import { outcomeSchema } from '../sync/mutationSchema.js';
import { caseParamsSchema, caseProgressSchema, caseStateSchema } from './schemas.js';

const sharedCaseSummarySchema = caseProgressSchema
  .extend({
    threadId: idSchema,
    applicantName: z.string(),
    fileCount: z.int(),
    addedFileCount: z.int().describe('Files that arrived after the set.'),
    unreadCount: z.int().describe('Of the thread.'),
    sharedAt: instantSchema,
    updatedAt: instantSchema,
  })
  .openapi('SharedCaseSummary');

const caseDefinition = { access: 'staff', params: caseParamsSchema, errors: { 404: 'not_found' } };

export const listSharedCasesRoute = defineRoute({
  operationId: 'listSharedCases',
  method: 'get',
  path: '/shared-cases',
  summary: "List the cases that are shared with the caller's office, or with the advisors",
  access: 'staff',
  query: pageQuerySchema.extend({
    search: createTextSchema(200).default('').describe("Words of the applicant's name or of the procedure's title."),
    state: caseStateSchema.optional(),
  }),
  response: z.object({ cases: z.array(sharedCaseSummarySchema), nextOffset: z.int().nullable() }),
});

export const getSharedCaseRoute = defineRoute({
  ...caseDefinition,
  operationId: 'getSharedCase',
  method: 'get',
  path: '/shared-cases/{caseId}',
  summary: 'Get a shared case with its answers, documents and submissions',
  response: sharedCaseSummarySchema
    .extend({
      caseInput: z.looseObject({}).describe('A CaseInput of @sorotta/domain.'),
      submissions: z.array(submissionSchema),
    })
    .openapi('SharedCase'),
});

export const getSharedFileRoute = defineRoute({
  ...caseDefinition,
  operationId: 'getSharedFile',
  method: 'get',
  path: '/shared-cases/{caseId}/files/{fileId}',
  summary: 'Download a file of a shared case. The access is recorded',
  params: caseParamsSchema.extend({ fileId: idSchema }),
  binaryResponse: FILE_MEDIA_TYPES,
});

export const recordMilestoneRoute = defineRoute({
  ...caseDefinition,
  operationId: 'recordMilestone',
  method: 'post',
  path: '/shared-cases/{caseId}/milestones',
  summary: 'Mark a case received, filed or decided',
  body: z
    .object({
      state: z.enum(['received', 'filed', 'decided']),
      outcome: outcomeSchema.optional(),
      occurredOn: dateSchema.optional().describe('Defaults to today in Asia/Tokyo.'),
    })
    .refine(({ state, outcome }) => (state === 'decided') === Boolean(outcome), {
      path: ['outcome'],
      error: 'is required for state decided, and only for that state',
    }),
  response: caseProgressSchema,
  errors: { 404: 'not_found', 409: 'invalid_transition', 422: 'invalid_milestone_date' },
});

export const requestDocumentRoute = defineRoute({
  ...caseDefinition,
  operationId: 'requestDocument',
  method: 'post',
  path: '/shared-cases/{caseId}/document-requests',
  summary: 'Ask the applicant for a document, named by its docCode or in text',
  body: z
    .object({
      messageId: idSchema,
      docCode: createTextSchema(200).optional(),
      text: createTextSchema(MAX_MESSAGE_LENGTH).optional(),
    })
    .refine(({ docCode, text }) => docCode || text, { path: ['text'], error: 'is required without docCode' }),
  response: messageEventSchema,
});
