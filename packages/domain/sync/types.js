/**
 * @typedef {import('../cases/types.js').Member} Member
 * @typedef {import('../cases/types.js').CaseDocument} CaseDocument
 * @typedef {import('../cases/types.js').CaseState} CaseState
 * @typedef {'typed' | 'photoRead'} ValueSource
 */

/**
 * A case with the properties that the server maintains.
 *
 * @typedef {import('../cases/types.js').CaseRecord & {
 *   createdRevision: number | null,
 *   officeId: string | null,
 *   outcome: 'granted' | 'denied' | null,
 *   milestones: { state: CaseState, occurredOn: string }[],
 *   snapshot: import('../cases/types.js').CaseInput | null,
 * }} SyncedCase `createdRevision` is null until the server has the case.
 */

/**
 * Names one stored value. The `entityId` of an answer is its case id.
 *
 * @typedef {{ entity: 'member' | 'answer' | 'case' | 'document', entityId: string, key: string }} ValuePath
 */

/**
 * One write. The server applies each `mutationId` at most once.
 *
 * @typedef {{ mutationId: string } & (
 *   | { type: 'createMember', memberId: string, values: Record<string, string>, sources: Record<string, ValueSource> }
 *   | { type: 'deleteMember', memberId: string }
 *   | { type: 'createCase', caseId: string, procedureCode: string, memberId: string, sponsorMemberId: string | null }
 *   | { type: 'changeCaseState', caseId: string, state: CaseState, occurredOn: string, outcome?: 'granted' | 'denied' }
 *   | { type: 'deleteCase', caseId: string }
 *   | { type: 'addDocument', caseId: string, document: CaseDocument, replacedDocumentId?: string }
 *   | { type: 'updateDocument', caseId: string, documentId: string, properties: Partial<CaseDocument> }
 *   | { type: 'removeDocument', caseId: string, documentId: string }
 *   | (ValuePath & { type: 'setValue', value: string, source: ValueSource, baseRevision: number })
 * )} Mutation
 */

export {};
