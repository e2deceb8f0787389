/**
 * @typedef {import('../text/localizedText.js').LocalizedText} LocalizedText
 * @typedef {import('../cases/types.js').CaseContext} CaseContext
 * @typedef {import('../cases/types.js').Condition} Condition
 */

/**
 * Every value is a string. Normalised forms: `date` is YYYY-MM-DD, `yearMonth` is YYYY-MM, `yesNo` and `toggle` are
 * 'yes' or 'no', `choice` is an option value, `multiChoice` is option values joined by commas, and the numeric types
 * are ASCII digits. An unanswered `yesNo` has no value, while an unanswered `toggle` is 'no'.
 *
 * @typedef {'text' | 'longText' | 'romanName' | 'katakana' | 'address' | 'email' | 'date' | 'yearMonth' | 'choice'
 *   | 'multiChoice' | 'yesNo' | 'toggle' | 'integer' | 'yen' | 'digits' | 'postalCode' | 'phone'
 *   | 'internationalPhone' | 'corporateNumber' | 'cardNumber' | 'passportNumber'} FieldType
 */

/**
 * @typedef {object} Option
 * @property {string} value
 * @property {LocalizedText} label
 * @property {string} [printedText] Text for forms, when it differs from `label.ja`.
 * @property {{ male: string, female: string }} [printedTextBySex] Replaces it, by the sex of the person described.
 * @property {LocalizedText} [hint]
 */

/**
 * @typedef {object} Field
 * @property {string} key The same key means the same fact in every procedure. A Member property binds to the member.
 * @property {FieldType} type
 * @property {LocalizedText} label `label.ja` is the official Japanese name.
 * @property {LocalizedText} [hint] Where to find the answer.
 * @property {string | LocalizedText} [example] Placeholder text.
 * @property {Option[]} [options]
 * @property {(context: CaseContext) => Option[]} [getOptions] Replaces `options` when they depend on the case.
 * @property {boolean | Condition} [isRequired] Defaults to true.
 * @property {Condition} [isVisible] A hidden field is neither checked nor printed.
 * @property {(context: CaseContext) => string | undefined} [getSuggestedValue] Used while no answer is stored.
 * @property {boolean} [isCaseSpecific] The answer never pre-fills another case.
 * @property {boolean} [isPrinted] Defaults to true. False for an answer that only drives conditions or the check.
 * @property {(value: string) => string} [getPrintedText] For text that prints differently from how it is typed.
 * @property {'past' | 'notFuture' | 'future' | 'pastEntry'} [dateRule] `pastEntry` is also after the birth date.
 * @property {string} [notBeforeKey] For a date: the key, in the same scope, of a date that it cannot precede.
 * @property {'translation'} [screen] For a document's question that is edited away from the document.
 * @property {{ role?: string, itemKey: string }} [certificateRow] For a row of a translation.
 * @property {number} [digitCount] For `digits`.
 * @property {number} [maxValue] For `integer`.
 * @property {string} [addressKey] For `postalCode`: the key, in the same scope, of the address that it fills in.
 * @property {(context: CaseContext) => Record<string, string> | undefined} [getNewMemberValues] For `sponsorMemberId`:
 *   pre-fills a person who is added from the field.
 */

/**
 * A repeating group. A cell's fieldKey is `<group key>.<row id>.<column key>`.
 * In a `rows` group, a row exists while one of its cells has a value, and rows sort by id.
 * In a `members` group, there is one row per selected member, and the row id is the member id.
 *
 * @typedef {object} FieldGroup
 * @property {string} key
 * @property {'rows' | 'members'} type
 * @property {LocalizedText} label
 * @property {LocalizedText} [hint]
 * @property {Field[]} columns
 * @property {Condition} [isVisible]
 * @property {boolean} [isCaseSpecific] For `rows`: no row is pre-filled from another case.
 * @property {boolean | Condition} [isRequired] For `rows`: at least one row. Defaults to false.
 * @property {(context: CaseContext) => import('../cases/types.js').Member[]} [selectMembers] For `members`.
 * @property {Record<string, string>} [newMemberValues] For `members`: pre-fills a person who is added from the group.
 */

/**
 * A function stands for the fields that it returns, which may depend on the answers before it.
 *
 * @typedef {Field | FieldGroup | ((context: CaseContext) => Field[])} FieldDefinition
 */

/**
 * @typedef {object} Section
 * @property {string} key
 * @property {string} icon A name in the app's icon registry, such as 'user'.
 * @property {LocalizedText} title
 * @property {LocalizedText} summary
 * @property {'applicant' | 'sponsor'} [person] Whom the fields describe. Sponsor fieldKeys start with `sponsor.`.
 * @property {'form' | 'letters' | 'reasonLetter' | 'itinerary' | 'review'} [screen] Defaults to 'form'.
 * @property {Condition} [isVisible]
 * @property {Condition} [isSkipped] "Next section" does not stop at the section, which stays listed.
 * @property {(context: CaseContext) => LocalizedText | null} [getNote] Computed text shown under the fields.
 * @property {(Field | FieldGroup)[]} fields
 */

/**
 * Where a value is stored.
 *
 * @typedef {{ entity: 'answer' }
 *   | { entity: 'member', memberId: string, property: string }
 *   | { entity: 'case', property: 'sponsorMemberId' }
 *   | { entity: 'document', documentIds: string[], property: 'issuedOn' }} Binding
 */

/**
 * One visible field of one case.
 *
 * @typedef {object} ResolvedField
 * @property {string} fieldKey
 * @property {Field} field
 * @property {string} keyPrefix The scope's prefix: '', 'sponsor.' or '<group key>.<row id>.'.
 * @property {string} [sectionKey] Absent for a question about a document.
 * @property {string} [docCode] Present for a question about a document.
 * @property {Binding} binding
 * @property {string} [memberId] The member whom the field describes.
 * @property {string} factKey The key relative to that member, under which other cases know the answer.
 * @property {Option[]} [options]
 * @property {string} rawValue As stored or pre-filled; '' when unanswered.
 * @property {string | undefined} value Normalised; undefined when unanswered or invalid.
 * @property {'typed' | 'photoRead' | 'family' | 'otherCase' | 'suggested'} source All but 'typed' are flagged.
 * @property {boolean} isRequired
 * @property {string | null} errorCode Why `rawValue` is invalid. An empty value is not invalid.
 */

/**
 * @typedef {object} ResolvedRow
 * @property {string} id
 * @property {string} keyPrefix `<group key>.<row id>.`
 * @property {import('../cases/types.js').Member} [member]
 * @property {ResolvedField[]} fields
 * @property {Record<string, string>} values By column key.
 */

/**
 * @typedef {{ fieldKey: string, group: FieldGroup, sectionKey: string, isRequired: boolean, rows: ResolvedRow[] }}
 *   ResolvedGroup
 * @typedef {{ section: Section, items: (ResolvedField | ResolvedGroup)[], fields: ResolvedField[] }} ResolvedSection
 *   `fields` also holds the cells of the groups in `items`.
 */

export {};
