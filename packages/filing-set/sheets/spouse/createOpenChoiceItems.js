/**
 * Builds check boxes that end in その他, and the text between its parentheses. An answer that has no box of its own ticks
 * その他 and is written out.
 *
 * @param {import('../types.js').ItemSource} source With a `fieldKey`.
 * @param {object} layout
 * @param {import('../types.js').CheckBoxes['choices']} layout.choices One has the value 'other'.
 * @param {import('../types.js').Box} layout.otherBox
 * @returns {import('../types.js').SheetItem[]}
 */
export function createOpenChoiceItems(source, { choices, otherBox }) {
  const { getValue = (answers) => answers.getValue(source.fieldKey) } = source;

  function getTickedValue(answers) {
    const value = getValue(answers);
    return !value || choices.some((choice) => choice.value === value) ? value : 'other';
  }

  return [
    { type: 'checkBoxes', fieldKey: source.fieldKey, getValue: getTickedValue, choices },
    { type: 'textBox', ...source, isPrinted: (answers) => getTickedValue(answers) === 'other', box: otherBox },
  ];
}
