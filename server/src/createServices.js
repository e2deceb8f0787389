import { OFFICIAL_BLANKS } from '@sorotta/domain/forms/index.js';
import { createAssistant } from './assistant/createAssistant.js';
import { createHttpBlankSource } from './blanks/createHttpBlankSource.js';
import { createLogger } from './createLogger.js';
import { deriveKey } from './crypto/deriveKey.js';
import { createDatabase } from './database/createDatabase.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createFileStorage } from './file-storage/createFileStorage.js';
import { createPdfParser } from './files/createPdfParser.js';
import { createTransferLimiter } from './http/createTransferLimiter.js';
import { createMailer } from './mail/createMailer.js';
import { createPhotoReader } from './photo-reads/createPhotoReader.js';
import { createRealtime } from './realtime/createRealtime.js';
import { createTokenKey } from './sessions/tokens.js';
import { createCodeSenders } from './sign-in/createCodeSenders.js';

/**
 * @typedef {object} Services
 * @property {import('./settings.js').Settings} settings
 * @property {import('pino').Logger} logger
 * @property {{ now: () => Date }} clock
 * @property {(origin: string) => boolean} isOriginAllowed
 * @property {import('./blanks/createHttpBlankSource.js').BlankSource} blankSource
 * @property {{ token: CryptoKey, hash: import('node:crypto').KeyObject }} keys
 * @property {import('./database/createDatabase.js').Database} database
 * @property {import('./realtime/createRealtime.js').Realtime} realtime
 * @property {import('./mail/createMailer.js').Mailer} mailer
 * @property {import('./sign-in/createCodeSenders.js').CodeSenders} codeSenders
 * @property {import('./file-storage/createFileStorage.js').FileStorage} fileStorage
 * @property {import('./http/createTransferLimiter.js').TransferLimiter} uploadLimiter Its client is an account.
 * @property {import('./http/createTransferLimiter.js').TransferLimiter} downloadLimiter Its client is a session.
 * @property {import('./files/createPdfParser.js').PdfParser} pdfParser
 * @property {import('./photo-reads/createPhotoReader.js').PhotoReader} photoReader
 * @property {ReturnType<typeof createAssistant>} assistant
 */

/**
 * Migrates the database and creates the production services.
 *
 * @param {import('./settings.js').Settings} settings
 * @param {Partial<Services>} [overrides] Services that the entry point supplies itself.
 * @returns {Promise<Services>}
 */
export async function createServices(settings, overrides = {}) {
  const { logger = createLogger(settings.LOG_LEVEL), mailer = createMailer(settings) } = overrides;
  await migrateDatabase(settings.DATABASE_URL, logger);
  return {
    settings,
    logger,
    clock: { now: () => new Date() },
    isOriginAllowed: (origin) => settings.CORS_ORIGINS.includes(origin),
    blankSource: createHttpBlankSource(OFFICIAL_BLANKS),
    keys: { token: await createTokenKey(settings.SESSION_SECRET), hash: deriveKey(settings.SESSION_SECRET, 'hash') },
    database: createDatabase({ databaseUrl: settings.DATABASE_URL, poolSize: settings.DATABASE_POOL_SIZE, logger }),
    realtime: createRealtime(settings, logger),
    mailer,
    codeSenders: createCodeSenders(mailer, settings.SMS_GATEWAY_DOMAIN),
    fileStorage: await createFileStorage(settings),
    uploadLimiter: createTransferLimiter(),
    downloadLimiter: createTransferLimiter(),
    pdfParser: createPdfParser(logger),
    photoReader: createPhotoReader({ workerCount: settings.PHOTO_READ_WORKER_COUNT }),
    assistant: createAssistant({
      modelUrl: settings.ASSISTANT_MODEL_URL,
      modelName: settings.ASSISTANT_MODEL_NAME,
      logger,
    }),
    ...overrides,
  };
}

/**
 * Closes every service that has a `close` method. `realtime` is first, because it waits for requests in progress.
 *
 * @param {Services} services
 * @returns {Promise<void>}
 */
export async function closeServices({ realtime, ...otherServices }) {
  await realtime.close();
  await Promise.all(Object.values(otherServices).map((service) => service.close?.()));
}
