/**
 * @typedef {import('../text/localizedText.js').LocalizedText} LocalizedText
 */

/**
 * One thing that a reason letter can say. The user switches it on, and it becomes one paragraph.
 *
 * @typedef {object} LetterTopic
 * @property {string} key The fieldKey of its switch. The user's own wording is stored under `<key>Text`.
 * @property {LocalizedText} label
 * @property {import('../cases/types.js').Condition} [isVisible]
 * @property {import('../fields/types.js').Field[]} [fields] Asked once the topic is on.
 * @property {LocalizedText[]} sentences `{name}` is a fieldKey or a derived fact. A sentence with an unanswered
 *   parameter is left out, so the letter states only what the user said.
 */

/**
 * @typedef {object} LetterParagraph
 * @property {string} topicKey
 * @property {string} text The Japanese that is printed.
 * @property {LocalizedText} composedText What the choices produce, with its meaning in every language.
 * @property {boolean} isEdited Whether `text` is the user's own wording.
 */

export {};
