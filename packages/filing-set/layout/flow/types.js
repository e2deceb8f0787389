// A flowing document is a list of blocks, which run over as many A4 pages as they need. Lengths are in mm.

/**
 * @typedef {object} FlowText
 * @property {string} text May hold line breaks.
 * @property {number} [size] In points.
 * @property {import('../../fonts/typefaces.js').Typeface} [typeface]
 * @property {number} [lineHeight] In ems.
 * @property {import('../drawOperations.js').Alignment} [align]
 * @property {boolean} [isBold]
 * @property {number} [gray] From 0 (black) to 1 (white).
 * @property {string} [fieldKey] The field that the preview opens when the text is tapped.
 */

/**
 * A table cell: one text, or several above each other.
 *
 * @typedef {string | FlowText | (string | FlowText)[]} FlowCell
 */

/**
 * @typedef {FlowText & { type: 'title' | 'heading' | 'paragraph', indent?: number, marker?: string,
 *   isUnderlined?: boolean }} TextBlock `marker` hangs before the first line, as in a list. `isUnderlined` draws a
 *   line from `indent` to the right margin, as for a signature.
 * @typedef {{ type: 'table', columns: { width: number, header?: FlowCell, isShaded?: boolean,
 *   align?: import('../drawOperations.js').Alignment }[], rows: FlowCell[][], size?: number, hasBorder?: boolean }}
 *   TableBlock Column widths are relative. The header row repeats on every page.
 * @typedef {(TextBlock | TableBlock | { type: 'pageBreak' }) & { spaceBefore?: number, spaceAfter?: number,
 *   keepWithNext?: boolean, keepTogether?: boolean }} Block `keepTogether` avoids a page break inside the block.
 */

/**
 * A horizontal strip of a block. A page ends between two strips, never inside one.
 *
 * @typedef {object} Strip
 * @property {number} height
 * @property {(top: number, page: import('../types.js').Page) => void} [draw] Absent for white space.
 * @property {boolean} [keepWithNext]
 * @property {boolean} [isPageBreak]
 * @property {Strip[]} [headerStrips] Drawn first when the strip starts a page.
 */

export {};
