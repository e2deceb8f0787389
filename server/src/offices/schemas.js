import { z } from '@hono/zod-openapi';
import { idSchema, languageSchema } from '../http/schemas.js';

export const priceSchema = z.int().min(0).max(10_000_000);

export const officeSchema = z
  .object({
    id: idSchema,
    name: z.string().trim().min(1),
    licenseType: z.enum(['scrivener', 'lawyer', 'inHouse']),
    priceFromJpy: priceSchema,
    languages: z.array(languageSchema).min(1),
  })
  .openapi('Office');
