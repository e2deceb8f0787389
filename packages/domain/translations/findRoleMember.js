import { findParents, findSpouse } from '../members/kinship.js';
import { listApplicants } from '../procedures/visit/participants.js';

const SEX_BY_KINSHIP = { father: 'male', fatherInLaw: 'male', mother: 'female', motherInLaw: 'female' };

const getSex = (member) => member.sex ?? SEX_BY_KINSHIP[member.kinship];

/** Forms do not ask a relative's sex, so a member with none takes the role that their partner leaves. */
function findPartnerBySex(couple, sex) {
  const hasKnownSex = couple.some(getSex);
  return couple.find((member) => getSex(member) === sex) ?? couple.find((member) => hasKnownSex && !getSex(member));
}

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
  const couple = [subject, findSpouse(subject, listOthers(subject))].filter(Boolean);
  const parents = findParents(child, listOthers(child));
  const isNamed = ({ id }) => id === subject.id || id === relative?.id;
  return {
    subject,
    relative,
    // A certificate that relates a child to one parent usually names the other too.
    secondRelative: parents.some(isNamed) ? parents.find((parent) => !isNamed(parent)) : undefined,
    child,
    husband: findPartnerBySex(couple, 'male'),
    wife: findPartnerBySex(couple, 'female'),
    father: findPartnerBySex(parents, 'male'),
    mother: findPartnerBySex(parents, 'female'),
  }[role];
}
