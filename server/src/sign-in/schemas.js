import { z } from '@hono/zod-openapi';
import { languageSchema } from '../http/schemas.js';

export const channelSchema = z.enum(['email', 'phone']).openapi('Channel');

const recipientShape = { channel: channelSchema, recipient: z.string().max(254) };

export const codeRequestSchema = z.object({ ...recipientShape, language: languageSchema }).openapi('CodeRequest');
export const codeReceiptSchema = z.object({ recipient: z.string(), expiresInSeconds: z.int() }).openapi('CodeReceipt');
export const codeSubmissionSchema = z.object({ ...recipientShape, code: z.string().max(20) });

export const CODE_REQUEST_ERRORS = {
  400: 'invalid_email, invalid_phone, channel_unavailable',
  429: 'rate_limited',
  502: 'code_delivery_failed',
};
export const CODE_SUBMISSION_ERRORS = { 400: 'invalid_code, code_expired', 429: 'rate_limited' };
