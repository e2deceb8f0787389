import { z } from '@hono/zod-openapi';
import { MAX_FILE_BYTES } from '@sorotta/domain/limits.js';
import { defineRoute } from '../http/defineRoute.js';
import { idSchema } from '../http/schemas.js';

export const FILE_MEDIA_TYPES = ['application/pdf', 'image/jpeg'];

export const fileSchema = z
  .object({
    id: idSchema,
    mime: z.enum(FILE_MEDIA_TYPES),
    byteCount: z.int(),
    pages: z.int(),
    pixelWidth: z.int().nullable(),
    pixelHeight: z.int().nullable(),
  })
  .openapi('File');

const params = z.object({ fileId: idSchema });

export const uploadFileRoute = defineRoute({
  operationId: 'uploadFile',
  method: 'put',
  path: '/files/{fileId}',
  summary: 'Upload a file under a client-generated id. A repeated upload changes nothing',
  params,
  binaryBody: FILE_MEDIA_TYPES,
  maxBodyBytes: MAX_FILE_BYTES,
  response: fileSchema,
  errors: {
    409: 'file_id_in_use',
    413: 'body_too_large',
    422: 'unsupported_file_type, unreadable_file, password_required, too_many_pages, too_many_pixels, storage_limit_reached',
  },
});

export const downloadFileRoute = defineRoute({
  operationId: 'downloadFile',
  method: 'get',
  path: '/files/{fileId}',
  summary: 'Download a file of the account',
  params,
  binaryResponse: FILE_MEDIA_TYPES,
  errors: { 404: 'not_found' },
});
