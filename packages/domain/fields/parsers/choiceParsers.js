import { cleanLine } from '../../text/cleanText.js';
import { foldSpelling } from '../../text/romanize.js';
import { getYesNoOptions } from '../options/yesNo.js';

/** @typedef {import('../normalizeValue.js').Parser} Parser */

/**
 * @param {import('../types.js').Field} field
 * @param {import('../../cases/types.js').CaseContext} context
 * @returns {import('../types.js').Option[] | undefined} Undefined when the field is typed, not chosen.
 */
export function getFieldOptions(field, context) {
  if (field.type === 'yesNo' || field.type === 'toggle') return getYesNoOptions(field);
  return field.getOptions ? field.getOptions(context) : field.options;
}

// An invalid answer is compared with every name in its list on each resolve, so the names are folded only once.
const foldedNamesByOption = new WeakMap();

function listFoldedNames(option) {
  if (!foldedNamesByOption.has(option)) {
    const { value, label, printedText = value } = option;
    foldedNamesByOption.set(option, [value, printedText, ...Object.values(label)].map(cleanLine).map(foldSpelling));
  }
  return foldedNamesByOption.get(option);
}

/** Finds an option by its value or, for text from a case file or a photo, by one of its names. */
function findOption(options, text) {
  const exactOption = options.find((option) => option.value === text);
  if (exactOption) return exactOption;
  const foldedText = foldSpelling(text);
  return options.find((option) => listFoldedNames(option).includes(foldedText));
}

/** @type {Parser} */
export function parseChoice(text, field, context, options = getFieldOptions(field, context)) {
  const option = findOption(options, text);
  return option ? { value: option.value } : { errorCode: 'choice_invalid' };
}

/** @type {Parser} */
export function parseMultiChoice(text, field, context, options = getFieldOptions(field, context)) {
  const selectedOptions = [...new Set(text.split(',').map((item) => findOption(options, item.trim())))];
  if (selectedOptions.includes(undefined)) return { errorCode: 'choice_invalid' };
  return { value: selectedOptions.map((option) => option.value).join(',') };
}
