/**
 * Gathers what the check and the export read for one case from an account's records.
 *
 * @param {object} records
 * @param {import('./types.js').CaseRecord} records.caseRecord
 * @param {import('./types.js').Member[]} records.members
 * @param {import('./types.js').CaseRecord[]} records.cases
 * @param {string} records.today ISO date in Asia/Tokyo.
 * @param {import('../text/localizedText.js').Language} records.language
 * @returns {import('./types.js').CaseInput}
 */
export function buildCaseInput({ caseRecord, members, cases, today, language }) {
  const { id, procedureCode, memberId, sponsorMemberId, answers, answerSources, documents } = caseRecord;
  return {
    today,
    language,
    procedureCode,
    applicant: members.find((member) => member.id === memberId) ?? { id: memberId },
    sponsor: members.find((member) => member.id === sponsorMemberId) ?? null,
    relatives: members.filter((member) => member.id !== memberId && member.id !== sponsorMemberId),
    answers,
    answerSources,
    documents,
    otherCases: cases
      .filter((otherCase) => otherCase.id !== id)
      .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt)),
  };
}
