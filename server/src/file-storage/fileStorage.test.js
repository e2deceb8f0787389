import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { CreateBucketCommand } from '@aws-sdk/client-s3';
import { MAX_FILE_BYTES } from '@sorotta/domain/limits.js';
import { createDirectoryStorage } from './createDirectoryStorage.js';
import { createFileStorage } from './createFileStorage.js';
import { createS3Client, createS3Storage } from './createS3Storage.js';

const { TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } = process.env;
const PLAINTEXT = Buffer.from('residence card AB12345678CD');

function testFileStorage(settings, createBackend) {
  async function writeObject(bytes) {
    const storage = await createFileStorage(settings);
    const storageKey = randomUUID();
    await storage.writeObject(storageKey, bytes);
    return { storage, storageKey, backend: await createBackend() };
  }

  test('another process reads an object of the maximum size', async () => {
    const bytes = randomBytes(MAX_FILE_BYTES);
    const { storageKey } = await writeObject(bytes);

    const otherStorage = await createFileStorage(settings);

    assert.ok(bytes.equals(await otherStorage.readObject(storageKey)));
  });

  test('stores no plaintext', async () => {
    const { backend, storageKey } = await writeObject(PLAINTEXT);

    assert.equal((await backend.readObject(storageKey)).includes('AB12345678CD'), false);
  });

  test('rejects an object that was moved to another key', async () => {
    const { storage, backend, storageKey } = await writeObject(PLAINTEXT);
    const otherStorageKey = randomUUID();
    await backend.writeObject(otherStorageKey, await backend.readObject(storageKey));

    await assert.rejects(storage.readObject(otherStorageKey), /unable to authenticate/);
  });

  test('deletes an object idempotently', async () => {
    const { storage, storageKey } = await writeObject(PLAINTEXT);

    await storage.deleteObject(storageKey);
    await storage.deleteObject(storageKey);

    assert.equal(await storage.readObject(storageKey), undefined);
  });
}

describe('directory storage', () => {
  const settings = { FILE_ENCRYPTION_SECRET: randomUUID() };
  before(async () => {
    settings.FILE_DIRECTORY = await mkdtemp(path.join(tmpdir(), 'sorotta-storage-'));
  });
  after(() => rm(settings.FILE_DIRECTORY, { recursive: true }));

  testFileStorage(settings, () => createDirectoryStorage(settings.FILE_DIRECTORY));

  test('refuses an unusable FILE_DIRECTORY at the start', async () => {
    const filePath = path.join(settings.FILE_DIRECTORY, 'file');
    await writeFile(filePath, '');

    await assert.rejects(createFileStorage({ ...settings, FILE_DIRECTORY: filePath }), /Check FILE_DIRECTORY/);
  });
});

describe('S3 storage', { skip: !TEST_S3_ENDPOINT && 'TEST_S3_ENDPOINT is not set' }, () => {
  const settings = {
    FILE_ENCRYPTION_SECRET: randomUUID(),
    S3_BUCKET: `sorotta-test-${randomUUID()}`,
    S3_ENDPOINT: TEST_S3_ENDPOINT,
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: TEST_S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: TEST_S3_SECRET_ACCESS_KEY,
  };
  before(() => createS3Client(settings).send(new CreateBucketCommand({ Bucket: settings.S3_BUCKET })));

  testFileStorage(settings, () => createS3Storage(settings));

  test('fails with a wrong secret key', async () => {
    const storage = createS3Storage({ ...settings, S3_SECRET_ACCESS_KEY: 'wrong' });

    await assert.rejects(storage.writeObject(randomUUID(), PLAINTEXT), { name: 'SignatureDoesNotMatch' });
  });
});
