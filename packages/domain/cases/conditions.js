/** @typedef {import('./types.js').Condition} Condition */

/**
 * Evaluates a definition's property that is either a constant or a function of `context`.
 *
 * @template T, Context
 * @param {T | ((context: Context) => T)} property
 * @param {Context} context
 * @returns {T}
 */
export function evaluateProperty(property, context) {
  return typeof property === 'function' ? property(context) : property;
}

/**
 * @param {string} fieldKey
 * @param {...string} expectedValues
 * @returns {Condition} True when the answer to `fieldKey` is one of `expectedValues`.
 */
export function hasValue(fieldKey, ...expectedValues) {
  return ({ values }) => expectedValues.includes(values[fieldKey]);
}

/**
 * @param {string} key A key of the same person, row or document.
 * @param {...string} expectedValues
 * @returns {Condition} True when the answer to `key` is one of `expectedValues`.
 */
export function hasScopeValue(key, ...expectedValues) {
  return ({ scopeValues }) => expectedValues.includes(scopeValues[key]);
}

/**
 * @param {...Condition} conditions
 * @returns {Condition} True when every one of `conditions` is.
 */
export function matchAll(...conditions) {
  return (context) => conditions.every((condition) => condition(context));
}

/**
 * @param {string} fieldKey A `multiChoice` field.
 * @param {...string} expectedValues
 * @returns {Condition} True when one of `expectedValues` is chosen.
 */
export function includesValue(fieldKey, ...expectedValues) {
  return ({ values }) => (values[fieldKey] ?? '').split(',').some((value) => expectedValues.includes(value));
}
