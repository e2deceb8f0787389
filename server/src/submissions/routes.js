import { z } from '@hono/zod-openapi';
import { defineRoute } from '../http/defineRoute.js';
import { idSchema } from '../http/schemas.js';
import { caseParamsSchema } from '../shared-cases/schemas.js';
import { submissionKindSchema, submissionSchema } from './schemas.js';

export const createSubmissionRoute = defineRoute({
  operationId: 'createSubmission',
  method: 'post',
  path: '/cases/{caseId}/submissions',
  summary: 'Send a set, additional documents or a correction to an office. A retry with the same id changes nothing',
  params: caseParamsSchema,
  body: z.object({
    id: idSchema,
    kind: submissionKindSchema,
    officeId: idSchema,
    expectedRevision: z.int().describe("The account's revision after the device drained its outbox."),
  }),
  response: submissionSchema,
  errors: {
    403: 'consent_required',
    404: 'not_found',
    409: 'revision_mismatch, invalid_transition, nothing_to_send, correction_required',
    422: 'check_failed, case_file_limit, case_size_limit',
  },
});

export const listSubmissionsRoute = defineRoute({
  operationId: 'listSubmissions',
  method: 'get',
  path: '/cases/{caseId}/submissions',
  summary: 'List what was sent for a case, oldest first',
  params: caseParamsSchema,
  response: z.object({ submissions: z.array(submissionSchema) }),
  errors: { 404: 'not_found' },
});
