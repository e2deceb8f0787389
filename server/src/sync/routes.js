import { z } from '@hono/zod-openapi';
import { MAX_SYNC_BATCH_SIZE, MAX_SYNC_BODY_BYTES } from '@sorotta/domain/limits.js';
import { defineRoute } from '../http/defineRoute.js';
import { idSchema, instantSchema } from '../http/schemas.js';
import { caseProgressSchema } from '../shared-cases/schemas.js';
import { mutationSchema, newDocumentSchema, revisionSchema, sourceSchema } from './mutationSchema.js';

const valueShape = { key: z.string(), value: z.string(), source: sourceSchema };

const caseChangeSchema = caseProgressSchema.omit({ caseId: true }).extend({
  id: idSchema,
  memberId: idSchema,
  sponsorMemberId: idSchema.nullable(),
  officeId: idSchema.nullable(),
  createdAt: instantSchema,
  createdRevision: revisionSchema,
  snapshot: z.looseObject({}).nullable().describe('The latest frozen CaseInput.'),
});

const documentChangeSchema = newDocumentSchema.extend({
  caseId: idSchema,
  mime: z.string(),
  pages: z.int(),
  byteCount: z.int(),
  pixelWidth: z.int().optional(),
  pixelHeight: z.int().optional(),
});

const changesSchema = z.object({
  members: z.array(z.object({ id: idSchema })),
  memberValues: z.array(z.object({ memberId: idSchema, ...valueShape })),
  cases: z.array(caseChangeSchema),
  answers: z.array(z.object({ caseId: idSchema, ...valueShape })),
  documents: z.array(documentChangeSchema),
  tombstones: z.array(
    z.object({ entity: z.enum(['member', 'case', 'document']), id: idSchema, caseId: idSchema.nullable() }),
  ),
});

const resultSchema = z.object({
  mutationId: idSchema,
  status: z.enum(['applied', 'conflict', 'rejected']),
  code: z.string().nullable().describe('Why the mutation was rejected.'),
});

export const syncRoute = defineRoute({
  operationId: 'synchronize',
  method: 'post',
  path: '/sync',
  summary: 'Apply mutations in order, then list every change after the cursor',
  maxBodyBytes: MAX_SYNC_BODY_BYTES,
  body: z
    .object({ deviceId: idSchema, cursor: revisionSchema, mutations: z.array(mutationSchema).max(MAX_SYNC_BATCH_SIZE) })
    .openapi('SyncRequest'),
  response: z
    .object({
      results: z.array(resultSchema),
      revision: revisionSchema,
      changes: changesSchema,
      isReset: z.boolean().describe("The cursor was unknown. `changes` is complete and replaces the device's records."),
    })
    .openapi('SyncResponse'),
});
