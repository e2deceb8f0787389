/**
 * @typedef {import('../text/localizedText.js').LocalizedText} LocalizedText
 */

/**
 * Names exactly one of `fieldKey` and `docCode`.
 *
 * @typedef {object} Finding
 * @property {'error' | 'warning' | 'notice'} severity
 * @property {string} code
 * @property {string} [fieldKey]
 * @property {string} [docCode]
 * @property {Record<string, string | number | LocalizedText>} [parameters] An ISO date is formatted for the reader.
 */

/**
 * `{name}` is the label of the finding's field or document.
 *
 * @typedef {object} FindingMessage
 * @property {LocalizedText} title What is wrong.
 * @property {LocalizedText} reason Why it matters.
 * @property {LocalizedText} remedy How to fix it. Shown inline under a field.
 * @property {boolean} [suggestsProfessional]
 */

/**
 * @typedef {object} Rule
 * @property {string} code
 * @property {LocalizedText} title What holds when the rule passes.
 * @property {string} source A URL, or a description when the rule follows from the form itself.
 * @property {(resolvedCase: import('../cases/types.js').ResolvedCase, lookups: CheckLookups) => Finding[]} check
 * @property {(resolvedCase: import('../cases/types.js').ResolvedCase) => boolean} [hasInput] A rule that had
 *   nothing to examine is not listed as passed. Defaults to true.
 * @property {keyof CheckLookups} [requiredLookup]
 * @property {Record<string, FindingMessage>} messages By finding code.
 */

/**
 * Data that the domain package cannot load or compute. A rule that lacks its lookup is skipped. No error depends on one.
 *
 * @typedef {object} CheckLookups
 * @property {(postalCode: string) => { prefecture: string, city: string, town: string }[]} [findAddresses]
 * @property {string[]} [addendumFieldKeys] The fields whose text continues on an addendum sheet.
 */

/**
 * @typedef {object} CheckResult
 * @property {Finding[]} errors
 * @property {Finding[]} warnings
 * @property {Finding[]} notices
 * @property {Rule[]} passedRules
 */

export {};
