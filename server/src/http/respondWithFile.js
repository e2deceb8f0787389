/**
 * @param {import('hono').Context} context
 * @param {{ bytes: Uint8Array, mime: string }} file
 * @returns {Response}
 */
export function respondWithFile(context, { bytes, mime }) {
  return context.body(bytes, 200, {
    'Content-Type': mime,
    'Content-Length': String(bytes.length),
    'Content-Disposition': 'attachment',
  });
}
