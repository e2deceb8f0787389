import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Starts a mock OpenAI-compatible server that stops with the test. Without `body`, it never responds. */
export async function startModelServer(testContext, { status = 200, body }) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, body: await json(request).catch(() => null) });
    if (body) response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close().closeAllConnections());
  return { modelUrl: `http://127.0.0.1:${server.address().port}/v1`, requests };
}

export function buildCompletion(content, finishReason = 'stop') {
  return { choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }] };
}
