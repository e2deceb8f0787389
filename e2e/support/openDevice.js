import { formatText } from '@sorotta/domain/text/localizedText.js';
import { createTranslator } from './createTranslator.js';

export const VIEWPORTS = {
  360: { width: 360, height: 740 },
  390: { width: 390, height: 844 },
  tablet: { width: 1024, height: 768 },
  desktop: { width: 1440, height: 900 },
};

const MAX_ERROR_LINE_COUNT = 5;
const ACTION_TIMEOUT_MS = 30_000;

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
    account,
    errors,
    language,
    t: createTranslator(language),
    localize: (text, parameters) => formatText(text, language, parameters),
    navigate,
    synchronize,
    setOffline,
    close: () => context.close(),
  };
}
