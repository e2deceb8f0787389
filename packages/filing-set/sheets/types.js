// Positions are in mm from the top left of the page, measured from the official blank. Font sizes are in points.

/**
 * @typedef {import('../layout/types.js').Box} Box
 * @typedef {import('../layout/createAnswerReader.js').AnswerReader} AnswerReader
 * @typedef {{ typeface: import('../fonts/typefaces.js').Typeface, size: number }} CaptionStyle
 */

/**
 * Fixed text of the form.
 *
 * @typedef {object} Caption
 * @property {string} text
 * @property {number} [x] Where the text starts. Give `centerX` instead to centre it.
 * @property {number} [centerX]
 * @property {number} y The baseline.
 * @property {number} [right] Where the official text ends.
 * @property {number} [size] Defaults, like `typeface`, to the sheet's style for the caption's script.
 * @property {import('../fonts/typefaces.js').Typeface} [typeface]
 * @property {boolean} [isBold]
 */

/**
 * @typedef {({ left: number, right: number, y: number } | { x: number, top: number, bottom: number })
 *   & { isDashed?: boolean, thickness?: number }} Rule
 */

/**
 * What any item may add to the typeset background. An item of type 'static' has nothing else.
 *
 * @typedef {object} ItemBackground
 * @property {Caption} [ja] The item's Japanese caption. Its leading number names the item on the addendum.
 * @property {Caption} [en]
 * @property {Caption[]} [captions]
 * @property {Rule[]} [rules]
 * @property {(Box & { thickness?: number, fillGray?: number })[]} [frames]
 */

/**
 * Where an item's answer comes from.
 *
 * @typedef {object} ItemSource
 * @property {string} [fieldKey] Relative to the table row or document instance. The preview opens this field.
 * @property {boolean} [isCaseScoped] Keys are relative to the case, not to the row or instance.
 * @property {(resolvedCase: import('@sorotta/domain/cases/types.js').ResolvedCase) => string} [getKeyPrefix] Keys are
 *   relative to a scope that depends on the case, such as the inviter.
 * @property {(answers: AnswerReader) => string | undefined} [getText] Replaces the field's printed text.
 * @property {(answers: AnswerReader) => string | undefined} [getValue] Replaces the field's value, for dates, choices
 *   and digit boxes.
 * @property {(answers: AnswerReader) => boolean} [isPrinted]
 * @property {string} [label] The Japanese name on the addendum. Defaults to the field's label.
 */

/**
 * @typedef {{ size?: number, align?: 'left' | 'center' | 'right' }} TextStyle
 *
 * @typedef {TextStyle & { type: 'textLine', line: Rule, height?: number }} TextLine Text above a printed line.
 *
 * @typedef {TextStyle & { type: 'textBox', box: Box, hasBorder?: boolean, verticalAlign?: 'top' | 'middle' | 'bottom',
 *   ruledLineCount?: number }} TextBox
 *
 * @typedef {{ type: 'date', line?: Rule, size?: number,
 *   units: { yearX: number, monthX: number, dayX?: number, y: number, englishY?: number } }} DateItem Draws 年, 月 and 日
 *   (with Year, Month and Day at `englishY`) and prints each number before its unit. With no source it stays blank.
 *
 * @typedef {{ type: 'circledChoice',
 *   choices: { value: string, x: number, y: number, width?: number, height?: number }[] }} CircledChoice
 *   `x` and `y` are the centre of the circle.
 *
 * @typedef {{ type: 'checkBoxes', choices: (ItemBackground & { value?: string, box?: Box })[] }} CheckBoxes The tick goes
 *   in `box`, or on the □ that starts the choice's caption.
 *
 * @typedef {{ type: 'digitBoxes', box: Box, cellCount: number, separatorIndexes?: number[], hasBorder?: boolean,
 *   size?: number }} DigitBoxes One character a cell. The cells at `separatorIndexes` hold a printed hyphen.
 *
 * @typedef {{ type: 'photo', box: Box, photoSize: { width: number, height: number } }} Photo The middle `photoSize` of
 *   the stored 35 x 45 mm face photo, at true size, in the middle of the printed `box`.
 */

/**
 * @typedef {object} Table
 * @property {'table'} type
 * @property {string} [fieldKey] The repeating group.
 * @property {(answers: AnswerReader) => { keyPrefix?: string }[]} [getRows] Replaces the group's rows.
 * @property {number} top The top of the first row.
 * @property {number} rowHeight
 * @property {number} rowCount
 * @property {number} [secondBlockOffset] The distance to a second block of `rowCount` rows, on the right.
 * @property {(SheetItem | (ItemSource & TextStyle & { left: number, right: number }))[]} columns A text cell, or any
 *   item as it stands in the first row.
 * @property {{ right: number, y: number }} [pointer] Where the pointer to further rows on the addendum ends.
 * @property {boolean} [continuesOnNextSheet] Further rows go on further copies of the sheet, not on the addendum.
 */

/**
 * @typedef {ItemBackground & ItemSource & ({ type: 'static' } | TextLine | TextBox | DateItem | CircledChoice
 *   | CheckBoxes | DigitBoxes | Photo | Table)} SheetItem
 */

/**
 * One page of a statutory form.
 *
 * @typedef {object} Sheet
 * @property {string} id
 * @property {string} title The Japanese name by which the addendum refers to the sheet.
 * @property {{ id: string, pageNumber: number }} [blank] The page of `<id>.pdf` that the sheet was measured from. It is
 *   also the background when OFFICIAL_BLANKS lists `id` and the file is at hand.
 * @property {boolean} [isLandscape]
 * @property {{ ja: CaptionStyle, en: CaptionStyle }} captionStyles
 * @property {number} [answerSize] Defaults to 10.
 * @property {SheetItem[]} items
 */

export {};
