import { ApiError } from '../http/ApiError.js';
import { authenticateToken } from './tokens.js';

/**
 * Throws a 403 error unless `session` has a role that `access` admits.
 *
 * @param {import('./queries.js').Session} session
 * @param {'account' | 'office' | 'staff' | 'session'} access
 */
export function assertAccess(session, access) {
  const isAllowed = access === 'session' || access === session.role || (access === 'staff' && Boolean(session.staffId));
  if (!isAllowed) {
    throw new ApiError(403, 'forbidden', `role ${session.role} does not have ${access} access`);
  }
}

/**
 * Authenticates the bearer token and sets the context's `session`.
 *
 * @param {'account' | 'office' | 'staff' | 'session'} access
 * @returns {import('hono').MiddlewareHandler}
 */
export function requireSession(access) {
  return async (context, next) => {
    const token = context.req.header('authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const session = await authenticateToken(context.get('services'), token);
    assertAccess(session, access);
    context.set('session', session);
    await next();
  };
}
