import { z } from '@hono/zod-openapi';
import { MAX_ANSWER_LENGTH } from '@sorotta/domain/limits.js';
import { MEMBER_PROPERTIES } from '@sorotta/domain/members/memberFields.js';
import { createTextSchema, dateSchema, idSchema, storableTextSchema } from '../http/schemas.js';

const MAX_READ_FIELD_COUNT = 40;

export const revisionSchema = z.int().min(0);
export const sourceSchema = z.enum(['typed', 'photoRead']).openapi('ValueSource');
export const outcomeSchema = z.enum(['granted', 'denied']);

const keySchema = z.string().regex(/^[a-z][\w.:-]{0,199}$/);
const memberKeySchema = z.enum(MEMBER_PROPERTIES).openapi('MemberKey');

export const newDocumentSchema = z.object({
  id: idSchema,
  docCode: keySchema,
  fileId: idSchema,
  position: z.int32().min(0),
  fileName: createTextSchema(1000),
  qualityIssues: z
    .array(z.enum(['tilt', 'dark', 'finger', 'corner']))
    .max(4)
    .optional(),
  issuedOn: storableTextSchema.max(100).optional(),
  readFields: z
    .record(keySchema, createTextSchema(500))
    .refine(
      (fields) => Object.keys(fields).length <= MAX_READ_FIELD_COUNT,
      `exceeds MAX_READ_FIELD_COUNT ${MAX_READ_FIELD_COUNT}`,
    )
    .optional(),
});

function defineMutation(type, shape) {
  return z.object({ mutationId: idSchema, type: z.literal(type), ...shape });
}

function defineValueMutation(entity, key) {
  return defineMutation('setValue', {
    entity: z.literal(entity),
    entityId: idSchema,
    key,
    value: storableTextSchema,
    source: sourceSchema,
    baseRevision: revisionSchema,
  });
}

export const mutationSchema = z
  .discriminatedUnion('type', [
    z.discriminatedUnion('entity', [
      defineValueMutation('member', memberKeySchema),
      defineValueMutation('answer', keySchema),
      defineValueMutation('case', z.literal('sponsorMemberId')),
      defineValueMutation('document', z.literal('issuedOn')),
    ]),
    defineMutation('createMember', {
      memberId: idSchema,
      values: z.partialRecord(memberKeySchema, storableTextSchema.max(MAX_ANSWER_LENGTH)),
      sources: z.partialRecord(memberKeySchema, sourceSchema),
    }),
    defineMutation('deleteMember', { memberId: idSchema }),
    defineMutation('createCase', {
      caseId: idSchema,
      procedureCode: keySchema,
      memberId: idSchema,
      sponsorMemberId: idSchema.nullable(),
    }),
    defineMutation('changeCaseState', {
      caseId: idSchema,
      state: z.enum(['ready', 'filed', 'decided', 'cancelled']),
      occurredOn: dateSchema,
      outcome: outcomeSchema.nullish(),
    }),
    defineMutation('deleteCase', { caseId: idSchema }),
    defineMutation('addDocument', {
      caseId: idSchema,
      document: newDocumentSchema,
      replacedDocumentId: idSchema.nullish(),
    }),
    defineMutation('updateDocument', {
      caseId: idSchema,
      documentId: idSchema,
      properties: newDocumentSchema.pick({ position: true, readFields: true }).partial(),
    }),
    defineMutation('removeDocument', { caseId: idSchema, documentId: idSchema }),
  ])
  .openapi('Mutation');
