/**
 * @param {Pick<import('../createServices.js').Services, 'api'> & { files: import('../../platform/types.js').FileAdapter }} dependencies
 * @param {{ fileId: string, mime: string, filePath: string, signal?: AbortSignal }} upload
 * @returns {Promise<void>}
 */
export async function uploadStoredFile({ api, files }, { fileId, mime, filePath, signal }) {
  const body = await files.getRequestBody(filePath);
  // axios's default transform would serialize `{ uri }` as JSON.
  const transformRequest = body.uri ? [] : undefined;
  await api.put(`/files/${fileId}`, body, { headers: { 'Content-Type': mime }, transformRequest, signal });
}
