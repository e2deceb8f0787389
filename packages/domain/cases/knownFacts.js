import { getDocumentKeyPrefix } from '../documents/documentKeys.js';
import { cleanLine } from '../text/cleanText.js';
import { isSameSpelling } from '../text/romanize.js';

export const SPONSOR_PREFIX = 'sponsor.';

/**
 * By the key of a name: the keys of the facts that hold only for the company, school or person of that name.
 * Without this, a new employer's name would pre-fill beside the previous employer's capital and salary.
 */
const DEPENDENT_KEY_PATTERNS = new Map([
  [
    'employerName',
    /^(employer|employmentStart|host|dispatch|contractType|workTerm|salary|annualIncome|isBusinessOwner|hasJobTitle|jobTitle|jobType|otherJobTypes|duties|affiliationName)/,
  ],
  ['hostName', /^(host|dispatch)/],
  ['schoolName', /^(school(Type|PostalCode|Address|Phone)|affiliationName)/],
  ['lastSchoolName', /^(education|graduationDate|universityMajor|vocationalMajor|majorOther)/],
  ['guarantorName', /^guarantor/],
  ['representativeName', /^representative/],
  ['custodianName', /^custodian/],
]);

function deleteDependentFacts(facts, nameKey) {
  for (const factKey of Object.keys(facts)) {
    if (DEPENDENT_KEY_PATTERNS.get(nameKey).test(factKey)) delete facts[factKey];
  }
}

function isSameName(rawName, knownRawName = '') {
  return rawName === knownRawName || isSameSpelling(cleanLine(String(rawName)), cleanLine(String(knownRawName)));
}

/** Returns whom an answer describes, and its key relative to that person. */
function locateFact(caseRecord, fieldKey, memberIds) {
  if (fieldKey.startsWith(SPONSOR_PREFIX)) {
    return { memberId: caseRecord.sponsorMemberId, factKey: fieldKey.slice(SPONSOR_PREFIX.length) };
  }
  const [, rowId, columnKey] = fieldKey.split('.');
  return memberIds.includes(rowId)
    ? { memberId: rowId, factKey: columnKey }
    : { memberId: caseRecord.memberId, factKey: fieldKey };
}

// A keystroke replaces one case record and leaves the others as they are, so their facts are collected once.
const factsByCaseRecord = new WeakMap();

/**
 * Collects what one case says about each member whom it describes.
 *
 * @param {Pick<import('./types.js').CaseRecord, 'memberId' | 'sponsorMemberId' | 'answers'>} caseRecord Immutable.
 * @param {string[]} memberIds
 * @returns {Map<string, Readonly<Record<string, string>>>} Raw answers by member id, then by key.
 */
export function collectCaseFacts(caseRecord, memberIds) {
  const memberIdList = memberIds.join();
  const cachedFacts = factsByCaseRecord.get(caseRecord);
  if (cachedFacts?.memberIdList === memberIdList) return cachedFacts.factsByMemberId;

  const factsByMemberId = new Map();
  for (const [fieldKey, value] of Object.entries(caseRecord.answers)) {
    const { memberId, factKey } = locateFact(caseRecord, fieldKey, memberIds);
    if (!memberIds.includes(memberId)) continue;
    if (!factsByMemberId.has(memberId)) factsByMemberId.set(memberId, {});
    factsByMemberId.get(memberId)[factKey] = value;
  }
  factsByCaseRecord.set(caseRecord, { memberIdList, factsByMemberId });
  return factsByMemberId;
}

/**
 * Deletes the facts that `caseRecord` outdates by reporting a job change, or by naming another company, school or person.
 *
 * @param {Map<string, Record<string, string>>} factsByMemberId
 * @param {Pick<import('./types.js').CaseRecord, 'memberId' | 'sponsorMemberId' | 'answers'>} caseRecord
 * @returns {void}
 */
export function deleteOutdatedFacts(factsByMemberId, caseRecord) {
  const memberIds = [...factsByMemberId.keys()];
  const applicantFacts = factsByMemberId.get(caseRecord.memberId);
  if (applicantFacts && caseRecord.answers.jobChangeType) {
    deleteDependentFacts(applicantFacts, 'employerName');
    delete applicantFacts.employmentType;
  }
  for (const [memberId, newFacts] of collectCaseFacts(caseRecord, memberIds)) {
    const facts = factsByMemberId.get(memberId);
    for (const nameKey of DEPENDENT_KEY_PATTERNS.keys()) {
      if (newFacts[nameKey] && !isSameName(newFacts[nameKey], facts[nameKey])) deleteDependentFacts(facts, nameKey);
    }
  }
}

/**
 * Collects what `cases` say about each member, in whichever role. A later case overrides an earlier one.
 * An applicant's `employerName` in one case is therefore `sponsor.employerName` in the case that they sponsor.
 *
 * @param {import('./types.js').CaseRecord[]} cases Oldest first.
 * @param {string[]} memberIds
 * @returns {Map<string, Record<string, string>>} Raw answers by member id, then by key.
 */
export function collectKnownFacts(cases, memberIds) {
  const factsByMemberId = new Map(memberIds.map((memberId) => [memberId, {}]));
  for (const caseRecord of cases) {
    deleteOutdatedFacts(factsByMemberId, caseRecord);
    for (const [memberId, newFacts] of collectCaseFacts(caseRecord, memberIds)) {
      Object.assign(factsByMemberId.get(memberId), newFacts);
    }
  }
  return factsByMemberId;
}

/**
 * Collects what other cases answered about the same files, so that a reused document brings its translation along.
 *
 * @param {import('./types.js').CaseRecord[]} cases Oldest first.
 * @param {import('./types.js').CaseDocument[]} files
 * @returns {Record<string, string>} Raw answers by key, without the document's prefix.
 */
export function collectFileFacts(cases, files) {
  const facts = {};
  if (files.length === 0) return facts;
  for (const { documents, answers } of cases) {
    const sameFile = documents.find(({ fileId }) => fileId === files[0].fileId);
    if (!sameFile) continue;
    const keyPrefix = getDocumentKeyPrefix(sameFile.docCode);
    for (const [fieldKey, value] of Object.entries(answers)) {
      if (fieldKey.startsWith(keyPrefix)) facts[fieldKey.slice(keyPrefix.length)] = value;
    }
  }
  return facts;
}
