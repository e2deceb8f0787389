import { afterEach } from 'node:test';
import { createJpeg } from '../../server/test/files.js';
import { setUpTestServer } from '../../server/test/setUpTestServer.js';
import { createTestDevice } from './createTestDevice.js';

export const MEMBER = {
  relation: 'self',
  familyName: 'Nguyễn',
  givenName: 'An',
  birthDate: '1994-05-12',
  nationality: 'VNM',
};

export async function addPhoto(device, caseId, properties) {
  const photo = {
    docCode: 'passport',
    fileName: 'Hộ chiếu.jpg',
    mime: 'image/jpeg',
    pages: 1,
    bytes: await createJpeg(),
  };
  return device.actions.addDocument(caseId, { ...photo, ...properties });
}

/** Creates a valid JPEG of `byteCount` bytes. Decoders ignore what follows the image. */
export async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createJpeg()], byteCount);
}

export async function synchronizeInOrder(...devices) {
  for (const device of devices) await device.synchronize();
}

/** Runs the real server around the tests of one file, and stops each test's devices after it. */
export function setUpSyncTests() {
  const server = setUpTestServer();
  const devices = [];
  afterEach(() => devices.splice(0).forEach((device) => device.kill()));

  async function createDevice(email, options) {
    const user = await server.signIn(email);
    const device = await createTestDevice({ apiUrl: server.url, token: user.token, ...options });
    devices.push(device);
    await device.synchronize();
    return Object.assign(device, { user });
  }

  /** Creates an account with one member and one draft, synchronised to a phone and a tablet. */
  async function createDevicePair({ tabletClock } = {}) {
    const phone = await createDevice();
    const memberId = phone.actions.saveMember(MEMBER);
    const caseId = phone.actions.createCase({ procedureCode: 'renewal-engineer', memberId });
    await phone.synchronize();
    const tablet = await createDevice(phone.user.email, { clock: tabletClock });
    return { phone, tablet, memberId, caseId };
  }

  async function signInWithCode(device, recipient) {
    await device.services.auth.requestCode({ channel: 'email', recipient });
    await device.services.auth.verifyCode({ channel: 'email', recipient, code: await server.readCode(recipient) });
  }

  return { server, createDevice, createDevicePair, signInWithCode };
}
