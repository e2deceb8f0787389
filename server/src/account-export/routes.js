import { z } from '@hono/zod-openapi';
import { accountSchema } from '../account/routes.js';
import { fileSchema } from '../files/routes.js';
import { defineRoute } from '../http/defineRoute.js';
import { idSchema, instantSchema } from '../http/schemas.js';
import { messageSchema } from '../messages/schemas.js';
import { sessionSchema } from '../sessions/routes.js';
import { submissionSchema } from '../submissions/schemas.js';
import { threadSchema } from '../threads/schemas.js';

const domainObjectSchema = z.looseObject({});

export const exportAccountRoute = defineRoute({
  operationId: 'exportAccount',
  method: 'get',
  path: '/account/export',
  summary: 'Get everything that the server holds about the account, except the bytes of its files',
  response: z.object({
    account: accountSchema,
    members: z.array(domainObjectSchema),
    cases: z.array(domainObjectSchema),
    snapshots: z.array(
      z.object({ caseId: idSchema, version: z.int(), caseInput: domainObjectSchema, createdAt: instantSchema }),
    ),
    submissions: z.array(submissionSchema),
    threads: z.array(threadSchema.extend({ messages: z.array(messageSchema) })),
    files: z.array(fileSchema),
    fileAccesses: z.array(
      z.object({
        fileId: idSchema,
        caseId: idSchema.nullable(),
        staffName: z.string(),
        officeName: z.string().nullable(),
        accessedAt: instantSchema,
      }),
    ),
    sessions: z.array(sessionSchema),
  }),
});
