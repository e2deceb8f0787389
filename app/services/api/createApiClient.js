import axios from 'axios';
import { ApiError } from './ApiError.js';
import { fetchBytes } from './fetchBytes.js';

const DEFAULT_TIMEOUT_MILLISECONDS = 15_000;

// axios sends the whole buffer behind a view, whatever the view's offset and length.
function extractViewBytes(data) {
  const isPartialView = ArrayBuffer.isView(data) && data.byteLength !== data.buffer.byteLength;
  return isPartialView ? data.buffer.slice(data.byteOffset, data.byteOffset + data.byteLength) : data;
}

// Applies `timeout` to each period without progress. axios applies it to the total duration, which would fail every
// large file on a slow connection.
function addInactivityTimeout(adapter) {
  return async ({ timeout, ...config }) => {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let timer = setTimeout(abortRequest, timeout);
    const trackProgress = (listener) => (event) => {
      if (timer !== null) {
        clearTimeout(timer);
        timer = setTimeout(abortRequest, timeout);
      }
      listener?.(event);
    };

    config.signal?.addEventListener('abort', abortRequest);
    try {
      return await adapter({
        ...config,
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: trackProgress(config.onUploadProgress),
        onDownloadProgress: trackProgress(config.onDownloadProgress),
      });
    } catch (error) {
      if (controller.signal.aborted && !config.signal?.aborted) {
        throw new ApiError({ code: 'timeout', message: `no activity for ${timeout} ms` });
      }
      throw error;
    } finally {
      clearTimeout(timer);
      timer = null;
      config.signal?.removeEventListener('abort', abortRequest);
    }
  };
}

function sendRequest(config) {
  const adapter = config.responseType === 'arraybuffer' ? fetchBytes : axios.getAdapter(axios.defaults.adapter);
  return adapter(config);
}

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (!error.response || error.response.status < 300) {
    return new ApiError({ code: axios.isCancel(error) ? 'cancelled' : 'network_unavailable', message: error.message });
  }
  const { code = 'server_error', message = error.message, details } = error.response.data?.error ?? {};
  return new ApiError({ code, message, details, status: error.response.status });
}

/**
 * Creates the axios instance for the API. Every failure rejects with an `ApiError`.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {() => string | null} options.getToken
 * @param {(error: ApiError) => void} options.onUnauthorized Called when the server refuses the current token.
 * @returns {import('axios').AxiosInstance}
 */
export function createApiClient({ apiUrl, getToken, onUnauthorized }) {
  const api = axios.create({
    baseURL: apiUrl,
    // An absolute URL would carry the bearer token to another host.
    allowAbsoluteUrls: false,
    timeout: DEFAULT_TIMEOUT_MILLISECONDS,
    adapter: addInactivityTimeout(sendRequest),
    transformRequest: [extractViewBytes, ...axios.defaults.transformRequest],
  });

  api.interceptors.request.use((config) => {
    const token = getToken();
    if (token) {
      config.headers.set('Authorization', `Bearer ${token}`, false);
    }
    return config;
  });

  api.interceptors.response.use(undefined, (error) => {
    const apiError = toApiError(error);
    if (apiError.status === 401 && error.config.headers.get('Authorization') === `Bearer ${getToken()}`) {
      onUnauthorized(apiError);
    }
    throw apiError;
  });

  return api;
}
