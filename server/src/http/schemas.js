import { z } from '@hono/zod-openapi';
import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';

export const idSchema = z.guid().toLowerCase();
export const dateSchema = z.iso.date();
export const instantSchema = z.iso.datetime();
export const languageSchema = z.enum(LANGUAGES).openapi('Language');

export const errorSchema = z
  .object({
    error: z.object({ code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()).optional() }),
  })
  .openapi('Error');

/** Text as typed, less NUL and lone surrogates, which PostgreSQL refuses. */
export const storableTextSchema = z.string().overwrite((text) => text.replaceAll('\0', '').toWellFormed());

/**
 * Creates a schema for trimmed free text.
 *
 * @param {number} maxLength
 * @returns {z.ZodString}
 */
export function createTextSchema(maxLength) {
  return storableTextSchema.trim().max(maxLength);
}
