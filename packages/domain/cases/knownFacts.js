export const SPONSOR_PREFIX = 'sponsor.';

const JOB_FACT_KEY =
  /^(employer|employment|host|dispatch|contractType|workTerm|salary|hasJobTitle|jobTitle|jobType|otherJobTypes|duties)/;

/** Without this, a new employer's name would pre-fill beside the previous employer's capital and salary. */
function deleteJobFacts(facts = {}) {
  for (const factKey of Object.keys(facts)) {
    if (JOB_FACT_KEY.test(factKey)) delete facts[factKey];
  }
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
    const reportsNewJob = ['started', 'both'].includes(caseRecord.answers.jobChangeType);
    if (reportsNewJob) deleteJobFacts(factsByMemberId.get(caseRecord.memberId));
    for (const [fieldKey, value] of Object.entries(caseRecord.answers)) {
      const { memberId, factKey } = locateFact(caseRecord, fieldKey, memberIds);
      const facts = factsByMemberId.get(memberId);
      if (facts) facts[factKey] = value;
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
    const keyPrefix = `documents.${sameFile.docCode}.`;
    for (const [fieldKey, value] of Object.entries(answers)) {
      if (fieldKey.startsWith(keyPrefix)) facts[fieldKey.slice(keyPrefix.length)] = value;
    }
  }
  return facts;
}
