/**
 * @typedef {import('../text/localizedText.js').LocalizedText} LocalizedText
 * @typedef {import('../cases/types.js').CaseContext} CaseContext
 */

/**
 * The one definition that the guide, form, check, checklist, export, CSV and assistant read.
 *
 * @typedef {object} Procedure
 * @property {string} code
 * @property {'renewal' | 'change' | 'sponsor' | 'visit' | 'permanent'} group
 * @property {boolean} [isCardProcedure] Listed in the second section of the Renewal group.
 * @property {boolean} [isNotice] Ends when it is filed, with no decision and no new card.
 * @property {LocalizedText} title A short name, such as "Engineer renewal".
 * @property {string} officialName The Japanese name to point to at a counter.
 * @property {LocalizedText} summary Who it is for.
 * @property {string} sourceUrl
 * @property {string} sourceCheckedAt YYYY-MM-DD, or YYYY-MM when the day is unknown.
 * @property {'applicantBureau' | 'sponsorBureau' | 'municipality' | 'missionAbroad'} venue
 * @property {LocalizedText} filingWindow When to file.
 * @property {(context: CaseContext) => { opensOn?: string, deadline?: string }} getFilingPeriod
 * @property {LocalizedText} [processingTime]
 * @property {import('./fees.js').FeeSchedule} feeSchedule
 * @property {LocalizedText[]} filingSteps How to file.
 * @property {LocalizedText[]} [notes] Further facts for the guide.
 * @property {string[]} [applicantStatuses] The statuses that can use the procedure. Absent means any.
 * @property {boolean | ((applicant: import('../cases/types.js').Member) => boolean)} [hasSponsor]
 * @property {{ workbook: 'extension' | 'change' | 'coe', sheetLetter?: string }} [onlineApplication]
 * @property {boolean} [isReasonLetterRequired]
 * @property {import('./permanent/conditions.js').Screener} [screener] Shown before a case starts.
 * @property {string[]} [unlistedAnswerPrefixes] Prefixes of answers that no section lists but a snapshot keeps.
 * @property {import('../fields/types.js').Section[]} sections
 * @property {import('../documents/types.js').DocumentTemplate[]} documents
 * @property {import('../check/types.js').Rule[]} rules
 */

export {};
