import { routePath } from 'hono/route';

/**
 * Logs each request by its route pattern, so that no path value, query, header or body reaches the log.
 *
 * @param {import('pino').Logger} logger
 * @returns {import('hono').MiddlewareHandler}
 */
export function logRequests(logger) {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    logger.info(
      {
        method: context.req.method,
        route: routePath(context, -1),
        status: context.res.status,
        durationMs: Math.round(performance.now() - startTime),
      },
      'request',
    );
  };
}
