import { createRoute } from '@hono/zod-openapi';
import { bodyLimit } from 'hono/body-limit';
import { requireSession } from '../sessions/middleware.js';
import { ApiError } from './ApiError.js';
import { errorSchema } from './schemas.js';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

/**
 * @typedef {object} RouteDefinition
 * @property {string} operationId
 * @property {'get' | 'post' | 'put' | 'patch' | 'delete'} method
 * @property {string} path
 * @property {string} summary
 * @property {'account' | 'office' | 'staff' | 'session' | 'public'} [access] Defaults to 'account'. 'staff' admits
 *   offices and advisors, and 'session' admits every role.
 * @property {import('zod').ZodObject} [params]
 * @property {import('zod').ZodObject} [query]
 * @property {import('zod').ZodType} [body]
 * @property {string[]} [binaryBody] Media types, for a body of raw bytes.
 * @property {number} [maxBodyBytes]
 * @property {import('zod').ZodType} [response] With no response, the status is 204.
 * @property {string[]} [binaryResponse] Media types, for a response of raw bytes.
 * @property {Record<number, string>} [errors] Error codes by status.
 */

function describeContent(schema, mediaTypes) {
  if (mediaTypes) {
    return Object.fromEntries(mediaTypes.map((type) => [type, { schema: { type: 'string', format: 'binary' } }]));
  }
  return schema && { 'application/json': { schema } };
}

function describeErrors(errors) {
  return Object.fromEntries(
    Object.entries({ ...errors, default: 'Any other error' }).map(([status, description]) => [
      status,
      { description, content: describeContent(errorSchema) },
    ]),
  );
}

function limitBody(maxBodyBytes) {
  return bodyLimit({
    maxSize: maxBodyBytes,
    onError: () => {
      throw new ApiError(413, 'body_too_large', `The body exceeds maxBodyBytes ${maxBodyBytes}`, { maxBodyBytes });
    },
  });
}

function reserveUpload(maxBodyBytes) {
  return async (context, next) => {
    const byteCount = Math.min(Number(context.req.header('content-length') ?? maxBodyBytes), maxBodyBytes);
    const releaseBytes = context
      .get('services')
      .uploadLimiter.reserveBytes(context.get('session').accountId, byteCount);
    await next().finally(releaseBytes);
  };
}

/**
 * Builds the OpenAPI contract of a route, with the middleware that enforces its `access` and body limit.
 *
 * @param {RouteDefinition} definition
 * @returns {import('@hono/zod-openapi').RouteConfig}
 */
export function defineRoute(definition) {
  const { operationId, method, path, summary, params, query } = definition;
  const { access = 'account', maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = definition;
  const requestContent = describeContent(definition.body, definition.binaryBody);
  const responseContent = describeContent(definition.response, definition.binaryResponse);
  const isPublic = access === 'public';

  return createRoute({
    operationId,
    method,
    path,
    summary,
    'x-access': access,
    security: isPublic ? [] : [{ sessionToken: [] }],
    middleware: [
      !isPublic && requireSession(access),
      definition.binaryBody && reserveUpload(maxBodyBytes),
      requestContent && limitBody(maxBodyBytes),
    ].filter(Boolean),
    // Without `required`, a request with no Content-Type skips validation.
    request: { params, query, body: requestContent && { required: true, content: requestContent } },
    responses: {
      [responseContent ? 200 : 204]: { description: 'Success', content: responseContent },
      ...describeErrors(definition.errors),
    },
  });
}
