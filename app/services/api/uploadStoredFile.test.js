import { files } from '../../platform/device/files.js';
import { createApiClient } from './createApiClient.js';
import { uploadStoredFile } from './uploadStoredFile.js';

test("a phone hands a stored file's URI to the network layer, not its bytes", async () => {
  const api = createApiClient({ apiUrl: 'http://api.invalid', getToken: () => null });
  api.defaults.adapter = jest.fn(async () => ({ status: 204 }));

  await uploadStoredFile({ api, files }, { fileId: 'file-1', mime: 'application/pdf', filePath: 'files/file-1.pdf' });

  const [{ data, headers }] = api.defaults.adapter.mock.lastCall;
  expect(data).toEqual({ uri: expect.stringMatching(/^file:.*\/files\/file-1\.pdf$/) });
  expect(headers.getContentType()).toBe('application/pdf');
});
