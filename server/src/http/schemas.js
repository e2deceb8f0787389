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

/**
 * Creates a schema for free text that PostgreSQL can store.
 *
 * @param {number} maxLength
 * @returns {z.ZodString}
 */
export function createTextSchema(maxLength) {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\0', '').toWellFormed())
    .trim()
    .max(maxLength);
}
