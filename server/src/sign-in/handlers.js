import { describeAccount } from '../account/describeAccount.js';
import { findOrCreateAccount } from '../account/identities.js';
import { ApiError } from '../http/ApiError.js';
import { createSession } from '../sessions/tokens.js';
import { findStaffByEmail } from '../staff/queries.js';
import { consumeCode, createCodeReceipt, deliverCode, issueCode, readCodeRequest, sendCode } from './codes.js';
import { listChannelsRoute, requestCodeRoute, requestStaffCodeRoute, signInRoute, signInStaffRoute } from './routes.js';

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerSignInHandlers(app, services) {
  const { database, clock, codeSenders } = services;

  app.openapi(listChannelsRoute, (context) => context.json({ channels: Object.keys(codeSenders) }));

  app.openapi(requestCodeRoute, async (context) => {
    const request = await readCodeRequest(services, context, 'account');
    return context.json(await sendCode(services, request));
  });

  app.openapi(signInRoute, async (context) => {
    const request = await readCodeRequest(services, context, 'account');
    await consumeCode(services, request);
    const { accountId, isNewAccount } = await findOrCreateAccount(services, request);
    const token = await createSession(services, { role: 'account', accountId, deviceName: request.deviceName });
    return context.json({ token, account: await describeAccount(database, accountId, clock.now()), isNewAccount });
  });

  app.openapi(requestStaffCodeRoute, async (context) => {
    const request = await readCodeRequest(services, context, 'staff');
    const code = await issueCode(services, request);
    if (await findStaffByEmail(database, request.recipient)) {
      // Not awaited: the response time must not reveal whether the recipient is a staff member.
      deliverCode(services, request, code);
    }
    return context.json(createCodeReceipt(request));
  });

  app.openapi(signInStaffRoute, async (context) => {
    const request = await readCodeRequest(services, context, 'staff');
    await consumeCode(services, request);
    const staff = await findStaffByEmail(database, request.recipient);
    if (!staff) {
      throw new ApiError(400, 'code_expired', 'recipient is no longer a staff member');
    }
    const token = await createSession(services, {
      role: staff.role,
      staffId: staff.id,
      deviceName: request.deviceName,
    });
    return context.json({ token, staff });
  });
}
