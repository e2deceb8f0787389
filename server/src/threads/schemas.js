import { z } from '@hono/zod-openapi';
import { idSchema, instantSchema, languageSchema } from '../http/schemas.js';
import { messageSchema } from '../messages/schemas.js';
import { officeSchema } from '../offices/schemas.js';
import { caseProgressSchema } from '../shared-cases/schemas.js';

export const threadParamsSchema = z.object({ threadId: idSchema });

export const threadSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['ai', 'office', 'advisor']),
    office: z.union([officeSchema, z.null()]),
    client: z.object({ name: z.string().nullable(), language: languageSchema }).describe('The account holder.'),
    consentAt: instantSchema.nullable(),
    freeLeft: z.int().nullable().describe("Free office messages, or today's questions. Null is unlimited."),
    lockReason: z
      .enum(['consent_required', 'awaiting_quote', 'plan_required', 'quota_exceeded'])
      .nullable()
      .describe('Why the account holder cannot write. Staff can always write.'),
    allowsPhotos: z.boolean(),
    openQuoteId: idSchema.nullable().describe('The one quote message that can be accepted.'),
    hasAcceptedQuote: z.boolean(),
    caseProgress: z.union([caseProgressSchema, z.null()]),
    sharedCaseIds: z.array(idSchema),
    unreadCount: z.int(),
    lastMessage: z.union([messageSchema, z.null()]),
  })
  .openapi('Thread');

/** @typedef {z.infer<typeof threadSchema>} Thread */
