import { readFileSync } from 'node:fs';
import { ApiError } from '../services/api/ApiError.js';
import { createTestServices } from './createTestServices.js';
import { TEST_MEMBERS } from './fixtures.js';

// Jest gives every asset the same id, so one font stands in for all of them.
const FONT_PATH = require.resolve('@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf');

/** Test services that can read a font, and whose server is unreachable until `api.get` is stubbed again. */
export async function createExportServices(options) {
  const services = await createTestServices({ members: TEST_MEMBERS, ...options });
  services.platform.assets.readBytes = async () => new Uint8Array(readFileSync(FONT_PATH));
  jest.spyOn(services.api, 'get').mockRejectedValue(new ApiError({ code: 'network_unavailable', message: 'offline' }));
  return services;
}
