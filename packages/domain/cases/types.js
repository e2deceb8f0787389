/**
 * A person in the account. Every property but `fieldSources` is a string, and any but `id` may be absent.
 *
 * @typedef {object} Member
 * @property {string} id
 * @property {'self' | 'spouse' | 'child' | 'other'} relation To the account holder.
 * @property {string} [kinship] To the account holder, when `relation` is 'other'.
 * @property {string} familyName
 * @property {string} [givenName]
 * @property {string} [nameKanji]
 * @property {string} [nameKatakana]
 * @property {'male' | 'female'} [sex]
 * @property {string} birthDate
 * @property {string} nationality ISO 3166-1 alpha-3.
 * @property {'yes' | 'no'} [livesAbroad]
 * @property {string} [status]
 * @property {string} [periodOfStay]
 * @property {string} [stayExpiry] The last day of the period of stay.
 * @property {string} [cardNumber]
 * @property {string} [cardExpiry]
 * @property {string} [passportNumber]
 * @property {string} [passportExpiry]
 * @property {string} [postalCode]
 * @property {string} [address]
 * @property {string} [homeCountryAddress]
 * @property {string} [phone]
 * @property {string} [email]
 * @property {string} [occupation]
 * @property {Record<string, 'typed' | 'photoRead'>} [fieldSources]
 */

/**
 * One file of a case. A document slot holds any number of files, ordered by `position`.
 *
 * @typedef {object} CaseDocument
 * @property {string} id
 * @property {string} docCode
 * @property {string} fileId The stored bytes. Several documents may share one file.
 * @property {number} position
 * @property {string} fileName
 * @property {'application/pdf' | 'image/jpeg'} mime
 * @property {number} pages
 * @property {number} byteCount
 * @property {('tilt' | 'dark' | 'finger' | 'corner')[]} [qualityIssues]
 * @property {string} [issuedOn]
 * @property {number} [pixelWidth]
 * @property {number} [pixelHeight]
 * @property {Record<string, string>} [readFields] What a photo read found in this file.
 */

/**
 * @typedef {'draft' | 'ready' | 'sent' | 'received' | 'filed' | 'decided' | 'cancelled'} CaseState
 */

/**
 * A case as the app and the server store it.
 *
 * @typedef {object} CaseRecord
 * @property {string} id
 * @property {string} procedureCode
 * @property {string} memberId
 * @property {string | null} sponsorMemberId
 * @property {CaseState} state
 * @property {string} createdAt ISO instant.
 * @property {Record<string, string>} answers By fieldKey. '' is a cleared answer, which nothing pre-fills.
 * @property {Record<string, 'typed' | 'photoRead'>} answerSources
 * @property {CaseDocument[]} documents
 */

/**
 * Everything that the check and the export read. Plain JSON.
 *
 * @typedef {object} CaseInput
 * @property {string} today ISO date in Asia/Tokyo.
 * @property {import('../text/localizedText.js').Language} language
 * @property {string} procedureCode
 * @property {Member} applicant
 * @property {Member | null} [sponsor]
 * @property {Member[]} [relatives] The account's remaining members.
 * @property {Record<string, string>} answers
 * @property {Record<string, 'typed' | 'photoRead'>} [answerSources]
 * @property {CaseDocument[]} documents
 * @property {CaseRecord[]} [otherCases] Oldest first. They pre-fill this case and are compared with it.
 */

/**
 * What a condition can read. A field's condition sees the values of the fields before it.
 *
 * @typedef {object} CaseContext
 * @property {import('../procedures/types.js').Procedure} procedure
 * @property {string} today
 * @property {string} filingDate The date that the user plans to file, or `today`.
 * @property {import('../text/localizedText.js').Language} language
 * @property {Member} applicant Normalised; an invalid property is absent.
 * @property {Member | null} sponsor
 * @property {Member[]} family Every member but the applicant.
 * @property {CaseDocument[]} documents
 * @property {Record<string, string>} values The visible, valid, normalised values, by fieldKey.
 * @property {Record<string, string>} scopeValues The values of the same person, row or document, without a prefix.
 * @property {Member | null} person The member whom the field describes.
 * @property {import('../documents/types.js').DocumentTemplate} [template] For a question about a document.
 * @property {CaseDocument[]} [files] For a question about a document: the files in its slot.
 * @property {CaseRecord[]} otherCases Oldest first, without their stale figures.
 * @property {Map<string, Member>} storedMembers The members as stored, by id.
 * @property {Map<string, Record<string, string>>} knownFacts Other cases' raw answers, by member id and key.
 */

/**
 * @typedef {(context: CaseContext) => boolean} Condition
 */

/**
 * @typedef {CaseContext & {
 *   input: CaseInput,
 *   sections: import('../fields/types.js').ResolvedSection[],
 *   fields: Map<string, import('../fields/types.js').ResolvedField>,
 *   groups: Map<string, import('../fields/types.js').ResolvedGroup>,
 *   answersByKey: Map<string, import('../fields/types.js').ResolvedField[]>,
 *   documentSlots: import('../documents/types.js').DocumentSlot[],
 * }} ResolvedCase
 */

export {};
