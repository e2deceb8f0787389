/**
 * @typedef {{ status: number, headers: Headers, body: any }} ApiResponse `body` is parsed JSON or a Buffer.
 * @typedef {(path: string, body?: object | Uint8Array, headers?: object) => Promise<ApiResponse>} SendRequest
 * @typedef {Record<'get' | 'post' | 'put' | 'patch' | 'delete', SendRequest>} ApiClient
 */

function encodeBody(body) {
  if (body === undefined || body instanceof Uint8Array) {
    return { body };
  }
  return { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
}

/**
 * Creates an HTTP client that resolves for every status.
 *
 * @param {string} baseUrl
 * @param {string} [token]
 * @returns {ApiClient}
 */
export function createApiClient(baseUrl, token) {
  const createMethod = (method) => async (path, body, headers) => {
    const encoded = encodeBody(body);
    const response = await fetch(`${baseUrl}${path}`, {
      method,
      body: encoded.body,
      headers: { ...encoded.headers, ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  };
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}
