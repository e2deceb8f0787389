import { createMemoryPlatform } from '../../test/support/createMemoryPlatform.js';
import { ApiError } from '../services/api/ApiError.js';
import { createServices } from '../services/createServices.js';
import { createDraftCase } from '../services/storage/applyOutboxEntry.js';
import { createAccountStorage } from '../services/storage/createAccountStorage.js';
import { createFakeSocket } from './createFakeSocket.js';

export const TEST_ACCOUNT = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'an@example.com',
  language: 'en',
  tier: 'free',
  vipUntil: null,
  identities: [{ id: 'identity-1', channel: 'email', recipient: 'an@example.com' }],
  quotas: {
    ai: { limit: 5, usedCount: 0, remainingCount: 5, resetsOn: '2027-01-09' },
    photoRead: { limit: 10, usedCount: 0, remainingCount: 10, resetsOn: '2027-02-01' },
  },
};

const startedServices = [];

afterEach(() => startedServices.splice(0).forEach((services) => services.stop()));

function createUnsignedToken(claims) {
  return `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
}

async function storeSession(platform, { account, members, cases, now }) {
  const issuedAt = Math.floor(now.getTime() / 1000);
  const token = createUnsignedToken({ sub: account.id, iat: issuedAt, exp: issuedAt + 3600 });
  await platform.secureStorage.setItem('sessionToken', token);

  const completeCase = (caseRecord, index) =>
    createDraftCase({ createdAt: now.toISOString(), createdRevision: index + 1, ...caseRecord });
  const confirmed = {
    members: Object.fromEntries(members.map((member) => [member.id, { fieldSources: {}, ...member }])),
    cases: Object.fromEntries(cases.map((caseRecord, index) => [caseRecord.id, completeCase(caseRecord, index)])),
  };
  const storage = createAccountStorage(platform.keyValueStorage, account.id);
  await storage.save({ deviceId: 'test-device', cursor: cases.length, account, confirmed, outbox: [], issues: [] });
}

/** Starts the real services on an in-memory platform. Every API call fails unless the test stubs it. */
export async function createTestServices({
  members = [],
  cases = [],
  account,
  language = 'en',
  now = '2027-01-08T03:00:00Z',
  isSignedIn = true,
  isOnline = false,
  platform = createMemoryPlatform({ isOnline, language }),
  createBilling,
  socket = createFakeSocket(),
} = {}) {
  const clock = { now: () => new Date(now) };
  if (isSignedIn) {
    await storeSession(platform, {
      account: { ...TEST_ACCOUNT, language, ...account },
      members,
      cases,
      now: clock.now(),
    });
  }

  const services = createServices({
    platform,
    apiUrl: 'http://api.invalid',
    clock,
    createBilling,
    createSocket: () => socket,
  });
  services.api.defaults.adapter = async ({ method, url }) => {
    throw new ApiError({ code: 'network_unavailable', message: `${method} ${url} is not stubbed` });
  };
  // react-query's garbage-collection timers would keep Jest running.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  startedServices.push(services);
  await services.start();
  return services;
}
