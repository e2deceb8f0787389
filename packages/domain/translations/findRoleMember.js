import { findParents, findSpouse } from '../members/kinship.js';
import { listApplicants } from '../procedures/visit/participants.js';

/** A visit case may belong to the host, whose applicant documents are then about the first visitor. */
function findSubject(context) {
  const owner = context.person ?? context.applicant;
  if (owner.id !== context.applicant.id) return owner;
  const applicants = listApplicants(context);
  return applicants.find(({ id }) => id === owner.id) ?? applicants[0] ?? owner;
}

/**
 * Finds the family member who probably has `role` on a certificate that belongs to `person`.
 *
 * @param {string} role A key of CERTIFICATE_ROLES.
 * @param {Pick<import('../cases/types.js').CaseContext, 'applicant' | 'sponsor' | 'family' | 'person'>} context
 * @returns {import('../cases/types.js').Member | undefined}
 */
export function findRoleMember(role, context) {
  const { applicant, sponsor, family } = context;
  const subject = findSubject(context);
  const listOthers = (member) => [applicant, ...family].filter(({ id }) => id !== member.id);
  const relative = [sponsor, applicant].find((member) => member && member.id !== subject.id);
  // A parent proves kinship with the child's birth certificate.
  const child = relative && findParents(relative, [subject]).length > 0 ? relative : subject;
  const couple = [subject, findSpouse(subject, listOthers(subject))];
  const parents = findParents(child, listOthers(child));
  const findBySex = (members, sex) => members.find((member) => member?.sex === sex);
  return {
    subject,
    relative,
    child,
    husband: findBySex(couple, 'male'),
    wife: findBySex(couple, 'female'),
    father: findBySex(parents, 'male'),
    mother: findBySex(parents, 'female'),
  }[role];
}
