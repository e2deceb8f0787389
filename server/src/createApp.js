import { OpenAPIHono } from '@hono/zod-openapi';
import { cors } from 'hono/cors';
import { secureHeaders } from 'hono/secure-headers';
import { ApiError, createNotFoundError, createValidationError, toApiError } from './http/ApiError.js';
import { logRequests } from './http/logRequests.js';
import { registerResources } from './resources.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

function throwOnInvalidRequest(result) {
  if (!result.success) {
    throw createValidationError(result.error);
  }
}

function respondWithError(context, apiError) {
  if (apiError.details?.retryAfterSeconds) {
    context.header('Retry-After', String(apiError.details.retryAfterSeconds));
  }
  return context.json(apiError, apiError.status);
}

/**
 * @param {import('./createServices.js').Services} services
 * @returns {OpenAPIHono}
 */
export function createApp(services) {
  const { isOriginAllowed, logger } = services;
  const app = new OpenAPIHono({ defaultHook: throwOnInvalidRequest });
  app.openAPIRegistry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });

  app.use(logRequests(logger));
  app.use(secureHeaders({ contentSecurityPolicy: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } }));
  app.use(cors({ origin: (origin) => (isOriginAllowed(origin) ? origin : null), maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  app.use((context, next) => {
    context.set('services', services);
    context.header('Cache-Control', 'no-store');
    return next();
  });

  registerResources(app, services);

  app.notFound((context) => respondWithError(context, createNotFoundError('path', context.req.path)));
  app.onError((error, context) => {
    if (error === context.env.incoming.errored) {
      return respondWithError(context, new ApiError(400, 'request_aborted', 'The connection closed during the body'));
    }
    return respondWithError(context, toApiError(error, logger));
  });
  return app;
}
