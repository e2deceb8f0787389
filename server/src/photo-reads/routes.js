import { z } from '@hono/zod-openapi';
import { MAX_FILE_BYTES } from '@sorotta/domain/limits.js';
import { quotaSchema } from '../account/routes.js';
import { defineRoute } from '../http/defineRoute.js';
import { IMAGE_FORMATS } from './createPhotoReader.js';

const fieldsSchema = z
  .object({
    fullName: z.string(),
    familyName: z.string(),
    givenName: z.string(),
    birthDate: z.iso.date(),
    sex: z.enum(['male', 'female']),
    nationality: z.string(),
    status: z.string(),
    periodOfStay: z.string(),
    stayExpiry: z.iso.date(),
    cardNumber: z.string(),
    cardExpiry: z.iso.date(),
    address: z.string(),
    passportNumber: z.string(),
    passportExpiry: z.iso.date(),
  })
  .partial();

export const readPhotoRoute = defineRoute({
  operationId: 'readPhoto',
  method: 'post',
  path: '/photo-reads',
  summary: 'Read the fields of a residence card or passport. A failed or repeated read is not charged',
  binaryBody: IMAGE_FORMATS.map((format) => `image/${format}`),
  maxBodyBytes: MAX_FILE_BYTES,
  response: z
    .object({
      documentType: z.enum(['residenceCard', 'residenceCardBack', 'passport']),
      fields: fieldsSchema,
      quota: quotaSchema,
    })
    .openapi('PhotoRead'),
  errors: {
    413: 'body_too_large',
    422: 'nothing_read, unsupported_file_type, unreadable_file, too_many_pixels',
    429: 'quota_exceeded, rate_limited',
    503: 'reader_busy, read_failed, read_timeout',
  },
});
