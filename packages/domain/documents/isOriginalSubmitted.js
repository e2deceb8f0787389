/**
 * A bureau keeps the original of each certificate that must be recently issued. Visa missions generally accept copies.
 * Source: https://kikuchi-immigration-services.com/blog/july-17-2021 (a practitioner).
 *
 * @param {import('./types.js').DocumentTemplate} template
 * @param {import('../procedures/types.js').Procedure} procedure
 * @returns {boolean}
 */
export function isOriginalSubmitted({ maxAgeMonths, captureShape }, { venue }) {
  return Boolean(maxAgeMonths) && captureShape !== 'face' && venue !== 'missionAbroad';
}
