/**
 * @param {import('axios').AxiosInstance} api
 * @param {string} url
 * @returns {Promise<Uint8Array>}
 */
export async function downloadBytes(api, url) {
  const { data } = await api.get(url, { responseType: 'arraybuffer' });
  return new Uint8Array(data);
}
