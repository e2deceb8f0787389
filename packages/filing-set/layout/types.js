// Positions and lengths are in mm from the top left of the page. Font sizes are in points.

/**
 * @typedef {{ left: number, top: number, right: number, bottom: number }} Box
 */

/**
 * Consecutive clusters in one font. `offset` is in ems from the operation's x, before `scaleX`.
 *
 * @typedef {object} TextRun
 * @property {import('../fonts/typefaces.js').FontName} fontName
 * @property {number} offset
 * @property {import('../fonts/createFontSet.js').Cluster[]} clusters
 */

/**
 * `y` is the baseline. `gray` runs from 0 (black, the default) to 1 (white).
 *
 * @typedef {{ type: 'text', x: number, y: number, width: number, size: number, scaleX: number, runs: TextRun[],
 *   isBold?: boolean, gray?: number }} TextOperation
 * @typedef {{ type: 'polyline', points: { x: number, y: number }[], thickness: number, isDashed?: boolean }}
 *   PolylineOperation
 * @typedef {{ type: 'rectangle', box: Box, thickness: number, fillGray?: number }} RectangleOperation
 * @typedef {{ type: 'ellipse', box: Box, thickness: number }} EllipseOperation
 * @typedef {{ type: 'image', document: import('@sorotta/domain/cases/types.js').CaseDocument, box: Box, clipBox: Box }}
 *   ImageOperation The image is scaled to cover `box`, and only `clipBox` shows.
 * @typedef {TextOperation | PolylineOperation | RectangleOperation | EllipseOperation | ImageOperation} DrawOperation
 */

/**
 * One area that holds an answer. It has no operations while the question is unanswered.
 *
 * @typedef {object} Answer
 * @property {string} [fieldKey]
 * @property {string} [docCode] For a photo.
 * @property {Box} box
 * @property {DrawOperation[]} operations
 * @property {Overflow} [overflow]
 */

/**
 * What continues on the addendum: the whole `text` of an answer, or the `rows` that a table has no room for.
 *
 * @typedef {object} Overflow
 * @property {string} [fieldKey]
 * @property {string} label
 * @property {string} [text]
 * @property {{ label: string, width: number }[]} [columns]
 * @property {{ text: string, fieldKey?: string }[][]} [rows]
 */

/**
 * @typedef {object} Page
 * @property {number} width
 * @property {number} height
 * @property {{ id: string, pageNumber: number }} [blank] The official page that replaces `background`.
 * @property {DrawOperation[]} background
 * @property {Answer[]} answers
 */

/**
 * @typedef {object} DocumentLayout
 * @property {Page[]} pages
 * @property {string[]} [addendumFieldKeys] The fields that continue on an addendum.
 * @property {string[]} [printedFieldKeys] The fields that the pages were made from.
 */

/**
 * @typedef {object} LayoutContext
 * @property {import('@sorotta/domain/cases/types.js').ResolvedCase} resolvedCase
 * @property {import('../fonts/createFontSet.js').FontSet} fontSet
 * @property {string[]} [blankIds] The available official blanks. Every other sheet is typeset.
 * @property {import('@sorotta/domain/documents/types.js').DocumentInstance} [instance]
 */

export {};
