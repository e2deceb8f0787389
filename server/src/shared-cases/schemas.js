import { z } from '@hono/zod-openapi';
import { CASE_STATES } from '@sorotta/domain/cases/caseStates.js';
import { dateSchema, idSchema } from '../http/schemas.js';
import { outcomeSchema } from '../sync/mutationSchema.js';

export const caseParamsSchema = z.object({ caseId: idSchema });

export const caseStateSchema = z.enum(CASE_STATES).openapi('CaseState');

export const caseProgressSchema = z
  .object({
    caseId: idSchema,
    procedureCode: z.string(),
    state: caseStateSchema,
    outcome: outcomeSchema.nullable(),
    milestones: z.array(z.object({ state: caseStateSchema, occurredOn: dateSchema })),
  })
  .openapi('CaseProgress');

/** @typedef {z.infer<typeof caseProgressSchema>} CaseProgress */
