import { setTimeout } from 'node:timers/promises';
import { formatText } from '@sorotta/domain/text/localizedText.js';
import { createTranslator } from './createTranslator.js';

export const VIEWPORTS = {
  360: { width: 360, height: 740 },
  390: { width: 390, height: 844 },
  768: { width: 768, height: 1024 },
  tablet: { width: 1024, height: 768 },
  desktop: { width: 1440, height: 900 },
};

const MAX_ERROR_LINE_COUNT = 5;
const ACTION_TIMEOUT_MS = 30_000;
const REQUEST_TIMEOUT_MS = 4000;
const REQUEST_POLL_INTERVAL_MS = 20;

// Chromium logs every refused or interrupted API call, including those that the app handles.
function isApiFailureLog(message, apiUrl) {
  return message.location().url.startsWith(apiUrl) || message.text().startsWith('WebSocket connection to');
}

function shortenStack(text) {
  return text.split('\n').slice(0, MAX_ERROR_LINE_COUNT).join('\n');
}

function collectErrors(page, apiUrl) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(shortenStack(error.stack)));
  page.on('console', (message) => {
    if (message.type() === 'error' && !isApiFailureLog(message, apiUrl)) {
      errors.push(shortenStack(`${message.text()} (${message.location().url})`));
    }
  });
  return errors;
}

/** Returns a function that waits until `page` has no request in flight, or until REQUEST_TIMEOUT_MS has passed. */
function trackRequests(page) {
  const requests = new Set();
  page.on('request', (request) => requests.add(request));
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));

  return async function waitForRequests() {
    const deadline = Date.now() + REQUEST_TIMEOUT_MS;
    while (requests.size > 0 && Date.now() < deadline) {
      await setTimeout(REQUEST_POLL_INTERVAL_MS);
    }
    requests.clear();
  };
}

function createUserProperties(account, language) {
  return {
    account,
    language,
    t: createTranslator(language),
    localize: (text, parameters) => formatText(text, language, parameters),
  };
}

/** Opens the app in a new browser context, signed in if `account` is given. */
export async function openDevice(
  { browser, server, webServer },
  { account, language = 'en', size = 390, permissions },
) {
  const localStorage = account ? [{ name: 'sessionToken', value: account.token }] : [];
  const context = await browser.newContext({
    viewport: VIEWPORTS[size],
    locale: language,
    timezoneId: 'Asia/Tokyo',
    reducedMotion: 'reduce',
    permissions,
    storageState: { cookies: [], origins: [{ origin: webServer.url, localStorage }] },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.clock.setSystemTime(server.clock.now());
  await context.addInitScript((apiUrl) => Object.assign(globalThis, { SOROTTA_API_URL: apiUrl }), server.url);
  const page = await context.newPage();
  const errors = collectErrors(page, server.url);
  const waitForRequests = trackRequests(page);
  await page.goto(webServer.url);

  /** Sends the device's outbox and pulls the server's changes. */
  async function synchronize() {
    await page.waitForFunction(() => globalThis.sorotta?.navigationRef.isReady());
    await page.evaluate(() => globalThis.sorotta.services.sync.synchronize());
  }

  /** Opens a stack route, or a tab as `navigate('Tabs', { screen })`, once the account's data has arrived. */
  async function navigate(routeName, params) {
    await synchronize();
    await page.evaluate((route) => globalThis.sorotta.navigationRef.navigate(...route), [routeName, params]);
  }

  /** A phone has the app's code and assets installed, so those stay available while the device is offline. */
  async function setOffline(isOffline) {
    await context.route(`${webServer.url}/**`, async (route) =>
      route.fulfill(await webServer.readResponse(route.request().url())),
    );
    await page.evaluate(() => document.fonts.ready);
    await context.setOffline(isOffline);
  }

  return {
    page,
    errors,
    ...createUserProperties(account, language),
    waitForRequests,
    navigate,
    synchronize,
    setOffline,
    close: () => context.close(),
  };
}

/**
 * Returns `device` as `openDevice` would have opened it with these options. The page keeps its evaluated bundle and its
 * decoded fonts, which are most of the cost of a new browser context.
 */
export async function resetDevice({ server }, device, { account, language = 'en', permissions }) {
  const { page } = device;
  const context = page.context();
  await page.evaluate(() => globalThis.sorotta.services.auth.getToken() && globalThis.sorotta.services.auth.signOut());
  await context.setOffline(false);
  await Promise.all([page.unrouteAll({ behavior: 'ignoreErrors' }), context.unrouteAll({ behavior: 'ignoreErrors' })]);
  await context.clock.setSystemTime(server.clock.now());
  await context.clearPermissions();
  if (permissions) {
    await context.grantPermissions(permissions);
  }
  await page.evaluate(
    async (user) => {
      const { auth, preferences } = globalThis.sorotta.services;
      localStorage.clear();
      await preferences.update({ ...preferences.store.getInitialState(), language: user.language });
      localStorage.setItem('sessionToken', user.token);
      await auth.restoreSession();
      await globalThis.sorotta.services.account.refresh();
    },
    { token: account.token, language },
  );
  return { ...device, ...createUserProperties(account, language) };
}
