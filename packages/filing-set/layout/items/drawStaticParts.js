import { drawCaption } from '../drawCaption.js';
import { drawFrame, drawRule } from '../drawOperations.js';

/**
 * Draws the frames, rules and captions that any item or choice may have.
 *
 * @param {import('../../sheets/types.js').ItemBackground} item
 * @param {import('./readItem.js').ItemContext} context
 * @returns {import('../types.js').DrawOperation[]}
 */
export function drawStaticParts({ ja, en, captions = [], rules = [], frames = [] }, context) {
  return [
    ...frames.map(drawFrame),
    ...rules.map(drawRule),
    ...[ja, en, ...captions].filter(Boolean).map((caption) => drawCaption(caption, context)),
  ];
}
