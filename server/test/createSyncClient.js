import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/** Calls POST /sync as one device of `user`. */
export function createSyncClient(user) {
  const deviceId = randomUUID();

  async function synchronize(mutations, cursor = 0) {
    const identifiedMutations = mutations.map((mutation) => ({ mutationId: randomUUID(), ...mutation }));
    const { status, body } = await user.post('/sync', { deviceId, cursor, mutations: identifiedMutations });
    assert.equal(status, 200, JSON.stringify(body));
    return body;
  }

  return {
    synchronize,
    /** Returns 'applied', 'conflict' or the rejection code of each mutation. */
    async pushMutations(...mutations) {
      return (await synchronize(mutations)).results.map(({ status, code }) => code ?? status);
    },
    pullChanges: async (cursor) => (await synchronize([], cursor)).changes,
  };
}

export function buildMemberMutation(memberId = randomUUID()) {
  return { type: 'createMember', memberId, values: { relation: 'self', familyName: 'Nguyễn' }, sources: {} };
}

export function buildCaseMutation(memberId, properties) {
  return {
    type: 'createCase',
    caseId: randomUUID(),
    procedureCode: 'renewal-engineer',
    memberId,
    sponsorMemberId: null,
    ...properties,
  };
}

export function buildValueMutation(entityId, value, properties) {
  return {
    type: 'setValue',
    entity: 'answer',
    entityId,
    key: 'employerName',
    value,
    source: 'typed',
    baseRevision: 0,
    ...properties,
  };
}

export function buildDocumentMutation(caseId, fileId, properties) {
  const document = {
    id: randomUUID(),
    docCode: 'passport',
    fileId,
    position: 0,
    fileName: 'passport.jpg',
    ...properties,
  };
  return { type: 'addDocument', caseId, document };
}

export function buildStateMutation(caseId, state, properties) {
  return { type: 'changeCaseState', caseId, state, occurredOn: '2026-12-01', ...properties };
}

/** Creates an account with one member and one empty draft. */
export async function createAccountWithDraft(server) {
  const user = await server.signIn();
  const device = createSyncClient(user);
  const memberId = randomUUID();
  const caseMutation = buildCaseMutation(memberId);
  await device.pushMutations(buildMemberMutation(memberId), caseMutation);
  return { user, device, memberId, caseId: caseMutation.caseId };
}
