/**
 * @typedef {import('@sorotta/domain/text/localizedText.js').Language} Language
 * @typedef {import('@sorotta/domain/text/localizedText.js').LocalizedText} LocalizedText
 * @typedef {{ url: string, checkedAt?: string, isUnconfirmed?: boolean }} Source `checkedAt` is YYYY-MM-DD, YYYY-MM or
 *   YYYY; absent if undated. `isUnconfirmed` marks facts that were not read on the page at `url`.
 * @typedef {'documents' | 'missing' | 'where' | 'when' | 'fee' | 'duration' | 'how'} CaseTopic
 * @typedef {{ route: string, params?: Record<string, string> }} ScreenLink
 * @typedef {{ caseId: string, caseInput: import('@sorotta/domain/cases/types.js').CaseInput }} OpenCase
 */

/**
 * One retrievable answer.
 *
 * @typedef {object} Passage
 * @property {string} id
 * @property {string[]} patterns The concepts that a question must contain. In `'photo size|validity !visit'`, a space
 *   means "and", `|` means "or", and `!` excludes a concept. One matching pattern is enough.
 * @property {LocalizedText} [question] Present on written entries, which are offered as follow-up questions.
 * @property {LocalizedText} answer
 * @property {Source} [source] Absent when the answer is about the app.
 * @property {ScreenLink} [screenLink] Defaults to Home.
 * @property {string} [procedureGroup] Present on a passage derived from a procedure.
 * @property {CaseTopic[]} [caseTopics] When the question asks for one of these, an open case that fits answers instead.
 */

/**
 * Comma-separated words and phrases of one language. A word that ends in `*` matches as a prefix.
 *
 * @typedef {object} Lexicon
 * @property {string} stopTerms Terms that say nothing about the subject.
 * @property {Record<string, string>} termsByConcept
 */

/**
 * @typedef {object} TextAnalysis
 * @property {Set<string>} concepts
 * @property {string[]} words The normalised words that are neither part of a concept nor stop terms.
 */

/**
 * @typedef {object} AssistantReply
 * @property {boolean} isAnswered False for a declined question or a greeting, which the quota does not count.
 * @property {string} answer
 * @property {string | null} sourceUrl
 * @property {ScreenLink | null} screenLink
 * @property {string[]} followUpQuestions
 */

export {};
