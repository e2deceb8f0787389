import { buffer } from 'node:stream/consumers';
import { DeleteObjectCommand, GetObjectCommand, NoSuchKey, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { SECOND } from '../time.js';

const S3_TIMEOUT = 10 * SECOND;

function ignoreAbsentObject(error) {
  if (!(error instanceof NoSuchKey)) {
    throw error;
  }
}

/**
 * @param {import('../settings.js').Settings} settings
 * @returns {S3Client}
 */
export function createS3Client(settings) {
  return new S3Client({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
    requestHandler: { connectionTimeout: S3_TIMEOUT, socketTimeout: S3_TIMEOUT },
    // Many S3-compatible servers support neither bucket subdomains nor checksum trailers. AES-GCM detects corruption.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
}

/**
 * @param {import('../settings.js').Settings} settings
 * @returns {import('./createFileStorage.js').FileStorage}
 */
export function createS3Storage(settings) {
  const client = createS3Client(settings);
  const getLocation = (storageKey) => ({ Bucket: settings.S3_BUCKET, Key: storageKey });
  return {
    async writeObject(storageKey, bytes) {
      await client.send(new PutObjectCommand({ ...getLocation(storageKey), Body: bytes }));
    },
    async readObject(storageKey) {
      const object = await client.send(new GetObjectCommand(getLocation(storageKey))).catch(ignoreAbsentObject);
      return object && buffer(object.Body);
    },
    async deleteObject(storageKey) {
      await client.send(new DeleteObjectCommand(getLocation(storageKey)));
    },
  };
}
