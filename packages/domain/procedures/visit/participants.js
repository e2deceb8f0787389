// A visit case belongs either to the resident who invites, or to a relative, with that resident as the sponsor.
// The guarantor is the inviter, unless the case names a separate one.
import { hasValue } from '../../cases/conditions.js';
import { SPONSOR_PREFIX } from '../../cases/knownFacts.js';
import { isJapanese, livesInJapan } from '../../members/memberTraits.js';

/**
 * @typedef {import('../../cases/types.js').CaseContext} CaseContext
 * @typedef {import('../../cases/types.js').Member} Member
 */

export const VISITORS_KEY = 'visitors';
export const GUARANTORS_KEY = 'guarantors';

export const isInviterGuarantor = hasValue('visitCostPayer', 'inviter');
export const hasSeparateGuarantor = hasValue('visitCostPayer', 'separateGuarantor');

/**
 * @param {Member} applicant The member whom the case belongs to.
 * @returns {boolean}
 */
export function isInviter(applicant) {
  return livesInJapan(applicant) && ['self', 'spouse'].includes(applicant.relation);
}

/**
 * @param {CaseContext} context
 * @returns {Member | null}
 */
export function getInviter({ applicant, sponsor }) {
  return isInviter(applicant) ? applicant : sponsor;
}

/**
 * @param {CaseContext} context
 * @returns {string} The prefix of the inviter's fieldKeys.
 */
export function getInviterPrefix({ applicant }) {
  return isInviter(applicant) ? '' : SPONSOR_PREFIX;
}

/**
 * @param {CaseContext} context
 * @param {string} key
 * @returns {string | undefined}
 */
export function getInviterValue(context, key) {
  return context.values[getInviterPrefix(context) + key];
}

/**
 * @param {CaseContext} context
 * @returns {Member | undefined} The guarantor who is not the inviter, once one is chosen.
 */
export function findSeparateGuarantor({ family, values }) {
  return family.find(({ id }) => id === values.guarantorMemberId);
}

/**
 * @param {CaseContext} context
 * @returns {string} The prefix of the guarantor's fieldKeys. It matches no field until a separate guarantor is chosen.
 */
export function getGuarantorPrefix(context) {
  return hasSeparateGuarantor(context)
    ? `${GUARANTORS_KEY}.${context.values.guarantorMemberId ?? ''}.`
    : getInviterPrefix(context);
}

/**
 * @param {CaseContext} context
 * @returns {Member[]} The members who could need a visa: foreign nationals who live abroad or have no status.
 */
export function listVisitorCandidates(context) {
  const residentIds = [getInviter(context)?.id, context.values.guarantorMemberId];
  return [context.applicant, ...context.family].filter(
    (member) => !residentIds.includes(member.id) && !isJapanese(member) && (!livesInJapan(member) || !member.status),
  );
}

/**
 * @param {CaseContext} context
 * @returns {Member[]} The first one represents the group on the shared forms.
 */
export function listVisitors(context) {
  const visitorIds = context.values.visitorIds?.split(',') ?? [];
  return listVisitorCandidates(context).filter(({ id }) => visitorIds.includes(id));
}

/**
 * @param {Member} visitor
 * @returns {string} The prefix of the visitor's fieldKeys.
 */
export function getVisitorPrefix(visitor) {
  return `${VISITORS_KEY}.${visitor.id}.`;
}

/**
 * Lists who applies: a visit's visitors, whoever the case belongs to, and otherwise the case's own member.
 *
 * @param {import('../../cases/types.js').CaseContext} context
 * @returns {import('../../cases/types.js').Member[]}
 */
export function listApplicants(context) {
  return context.procedure.group === 'visit' ? listVisitors(context) : [context.applicant];
}
