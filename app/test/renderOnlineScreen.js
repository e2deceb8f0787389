import { ApiError } from '../services/api/ApiError.js';
import { createFakeSocket } from './createFakeSocket.js';
import { createTestServices } from './createTestServices.js';
import { renderScreen } from './renderScreen.js';

export const TEST_OFFICES = [
  { id: 'office-1', name: 'Sorotta Office', licenseType: 'inHouse', priceFromJpy: 19_800, languages: ['ja', 'en'] },
  { id: 'office-2', name: 'Minato Law Office', licenseType: 'lawyer', priceFromJpy: 88_000, languages: ['ja'] },
];

/** Like `renderScreen`, with a connected fake socket, and `bodiesByUrl` as the responses to GET requests. */
export async function renderOnlineScreen(subject, { params, bodiesByUrl, ...serviceOptions }) {
  const socket = createFakeSocket();
  const services = await createTestServices({ isOnline: true, socket, ...serviceOptions });
  jest.spyOn(services.api, 'get').mockImplementation(async (url) => {
    if (url in bodiesByUrl) return { data: bodiesByUrl[url] };
    throw new ApiError({ code: 'network_unavailable', message: `url ${url} is not stubbed` });
  });
  socket.acceptConnection();
  await services.chat.refreshThreads();
  return { socket, ...(await renderScreen(subject, { params, services })) };
}
