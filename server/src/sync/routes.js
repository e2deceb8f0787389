import { z } from '@hono/zod-openapi';
import { CASE_STATES } from '@sorotta/domain/cases/caseStates.js';
import { MAX_SYNC_BATCH_SIZE, MAX_SYNC_BODY_BYTES } from '@sorotta/domain/limits.js';
import { defineRoute } from '../http/defineRoute.js';
import { dateSchema, idSchema, instantSchema } from '../http/schemas.js';
import { mutationSchema, newDocumentSchema, outcomeSchema, revisionSchema, sourceSchema } from './mutationSchema.js';

const stateSchema = z.enum(CASE_STATES);
const valueShape = { key: z.string(), value: z.string(), source: sourceSchema };

const caseChangeSchema = z.object({
  id: idSchema,
  procedureCode: z.string(),
  memberId: idSchema,
  sponsorMemberId: idSchema.nullable(),
  state: stateSchema,
  officeId: idSchema.nullable(),
  outcome: outcomeSchema.nullable(),
  milestones: z.array(z.object({ state: stateSchema, occurredOn: dateSchema })),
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
    .object({ results: z.array(resultSchema), revision: revisionSchema, changes: changesSchema })
    .openapi('SyncResponse'),
});
