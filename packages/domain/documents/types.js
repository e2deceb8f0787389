/**
 * @typedef {import('../text/localizedText.js').LocalizedText} LocalizedText
 * @typedef {import('../cases/types.js').CaseContext} CaseContext
 * @typedef {import('../cases/types.js').Condition} Condition
 */

/**
 * @typedef {'face-photo' | 'residence-card' | 'passport' | 'resident-record' | 'tax-certificate'
 *   | 'national-tax-certificate' | 'withholding-slip' | 'withholding-summary' | 'family-register'
 *   | 'marriage-certificate' | 'birth-certificate' | 'employment-certificate' | 'contract' | 'company-registry'
 *   | 'company-brochure' | 'financial-statement' | 'ledger' | 'school-certificate' | 'diploma' | 'test-certificate'
 *   | 'bank-statement' | 'pension-record' | 'health-insurance' | 'medical-certificate' | 'signed-declaration'
 *   | 'application-form' | 'letter' | 'snapshots' | 'envelope' | 'flight-reservation' | 'receipt'
 *   | 'visa-photo'} SampleImage
 */

/**
 * @typedef {'applicant' | 'sponsor' | 'employer' | 'dispatchHost' | 'school' | 'guarantor' | 'municipality'
 *   | 'taxOffice' | 'pensionOffice' | 'police' | 'bank' | 'clinic' | 'homeCountry' | 'app'} Preparer
 */

/**
 * One document of a procedure. Its position in the procedure's list is the template order.
 *
 * @typedef {object} DocumentTemplate
 * @property {string} code
 * @property {'attachment' | 'form' | 'answerSheet' | 'letter' | 'physical'} kind The user attaches an `attachment`
 *   and only carries a `physical` item, such as an envelope. The app generates the other kinds.
 * @property {LocalizedText} name `name.ja` is the official Japanese name.
 * @property {LocalizedText} hint What it is and where to get it.
 * @property {'applicant' | 'sponsor'} owner Sets the order in a set.
 * @property {Preparer} preparedBy
 * @property {SampleImage} sampleImage
 * @property {Condition} [isVisible] Whether the document applies to the case.
 * @property {LocalizedText} [conditionText] When it applies, for the guide.
 * @property {boolean | Condition} [isRequired] Defaults to true.
 * @property {boolean} [isUnconfirmed] No official list confirms it, so it is worded "usually asked for".
 * @property {(context: CaseContext) => DocumentInstance[]} [getInstances] One slot per year or per person.
 * @property {LocalizedText[]} [alternatives] Any one of these documents fills the slot.
 * @property {'card' | 'passport' | 'a4' | 'face'} [captureShape] Defaults to 'a4'.
 * @property {'residenceCard' | 'passport'} [readType] The photo read that applies.
 * @property {number} [maxAgeMonths] The slot asks for the issue date.
 * @property {'marriage' | 'birth' | 'kinship' | 'other'} [translationType] Set when it may be in a foreign language.
 * @property {boolean} [isWaivable] Offers "I cannot get this".
 * @property {boolean} [mayShowMyNumber] Also set for pension and insurance numbers.
 * @property {boolean} [isOriginalShown] The original is shown at the counter.
 * @property {import('../fields/types.js').Field[]} [questions] Asked once a file is attached.
 * @property {string[] | ((context: CaseContext) => string[])} [sheetIds] For `form`: its sheets.
 * @property {string[]} [sectionKeys] For `answerSheet`: the sections that it lists, in the official item order.
 * @property {(context: CaseContext) => { title: LocalizedText, rows: { label: LocalizedText, text: string }[] } | null}
 *   [getSummary] For `answerSheet`: a computed table, printed before the answers.
 * @property {string} [officialFormUrl] For `answerSheet`: the page that holds the form to copy the answers onto.
 * @property {string[]} [employerSheetIds] For `form`: the sheets that an employer may fill in itself.
 * @property {'reason' | 'resume'} [letterType] For `letter`.
 * @property {LocalizedText[]} [signatures] Who signs where, for the submission checklist.
 */

/**
 * @typedef {{ id: string, name: LocalizedText, memberId?: string, keyPrefix?: string, isRequired?: boolean }}
 *   DocumentInstance `isRequired` overrides the template's.
 */

/**
 * One document that applies to one case.
 *
 * @typedef {object} DocumentSlot
 * @property {string} docCode `template.code`, or `<template.code>:<instance.id>`.
 * @property {DocumentTemplate} template
 * @property {DocumentInstance} [instance]
 * @property {LocalizedText} name
 * @property {string | undefined} memberId Whose document it is.
 * @property {boolean} isRequired
 * @property {boolean} isWaived The user answered "I cannot get this".
 * @property {string[]} sheetIds
 * @property {import('../cases/types.js').CaseDocument[]} files
 * @property {import('../fields/types.js').ResolvedSection['items']} items
 * @property {import('../fields/types.js').ResolvedField[]} fields Questions keyed `documents.<docCode>.<key>`.
 * @property {Record<string, string>} values By question key.
 */

export {};
