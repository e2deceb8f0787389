import { normalizeValue } from '@sorotta/domain/fields/normalizeValue.js';
import { z } from 'zod';

/**
 * Wraps the domain's validator in a zod schema. Its output is the normalised value, or '' for blank input. An issue's
 * message is the domain's errorCode.
 *
 * @param {import('@sorotta/domain/fields/types.js').Field} field
 * @param {import('@sorotta/domain/fields/normalizeValue.js').ParseContext} parseContext
 * @returns {import('zod').ZodType<string, string>}
 */
export function createValueSchema(field, parseContext) {
  return z.string().transform((rawValue, context) => {
    const { value = '', errorCode } = normalizeValue(field, rawValue, parseContext);
    if (errorCode) {
      context.addIssue(errorCode);
    }
    return value;
  });
}
