import { concatenateBytes } from '@sorotta/filing-set/bytes.js';
import axios, { AxiosError } from 'axios';

async function readBody({ body }, onProgress) {
  const reader = body.getReader();
  const chunks = [];
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
    onProgress({ bytes: result.value.length });
  }
  return concatenateBytes(chunks);
}

/**
 * The axios adapter for downloads. On a phone, the global `fetch` is Expo's, which hands over native buffers, whereas
 * XMLHttpRequest decodes base64 in JavaScript. axios's own fetch adapter reports no progress there, and the inactivity
 * timeout needs it.
 *
 * @param {import('axios').InternalAxiosRequestConfig} config
 * @returns {Promise<import('axios').AxiosResponse<ArrayBuffer>>}
 */
export async function fetchBytes(config) {
  const response = await fetch(axios.getUri(config), { headers: config.headers.toJSON(), signal: config.signal });
  const { status } = response;
  const bytes = await readBody(response, config.onDownloadProgress);
  if (response.ok) {
    return { status, config, data: bytes.buffer };
  }
  const isJson = response.headers.get('Content-Type')?.includes('json');
  const data = isJson ? JSON.parse(new TextDecoder().decode(bytes)) : undefined;
  throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, { status, config, data });
}
