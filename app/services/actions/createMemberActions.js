import { MAX_MEMBER_COUNT } from '@sorotta/domain/limits.js';
import { WriteError } from '../storage/WriteError.js';

/**
 * @typedef {import('@sorotta/domain/sync/types.js').ValueSource} ValueSource
 *
 * @typedef {object} MemberActions
 * @property {(member: Partial<import('@sorotta/domain/cases/types.js').Member>,
 *   options?: { source?: ValueSource, fieldSources?: Record<string, ValueSource> }) => string} saveMember
 *   Creates a member, or writes the given properties that differ; '' clears one. Returns the member's id.
 * @property {(memberId: string) => void} deleteMember Also deletes the member's cases that were never sent or filed.
 */

/**
 * @param {Pick<import('../createServices.js').Services, 'platform' | 'accountStore'>} dependencies
 * @returns {MemberActions}
 */
export function createMemberActions({ platform, accountStore }) {
  function createMember(writes) {
    const memberCount = accountStore.getState().members.length;
    if (memberCount >= MAX_MEMBER_COUNT) {
      throw new WriteError('member_limit', `memberCount ${memberCount} is at MAX_MEMBER_COUNT ${MAX_MEMBER_COUNT}`);
    }
    const memberId = platform.ids.createId();
    const values = Object.fromEntries(writes.map(({ key, value }) => [key, value]));
    const sources = Object.fromEntries(writes.map(({ key, source }) => [key, source]));
    accountStore.enqueue([{ mutation: { type: 'createMember', memberId, values, sources } }]);
    return memberId;
  }

  function saveMember({ id, ...properties }, { source = 'typed', fieldSources = {} } = {}) {
    const storedMember = accountStore.getState().records.members[id];
    const writes = Object.entries(properties)
      .filter(([key, value]) => typeof value === 'string' && value !== (storedMember?.[key] ?? ''))
      .map(([key, value]) => ({ key, value, source: fieldSources[key] ?? source }));
    if (!id) {
      return createMember(writes);
    }
    accountStore.enqueue(
      writes.map((write) => ({ mutation: { type: 'setValue', entity: 'member', entityId: id, ...write } })),
    );
    return id;
  }

  function deleteMember(memberId) {
    accountStore.enqueue([{ mutation: { type: 'deleteMember', memberId } }]);
  }

  return { saveMember, deleteMember };
}
