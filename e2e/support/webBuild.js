import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const EXPO_CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli');
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

/** Builds the entry point in `projectDirectory` for the web, into a temporary directory. */
export async function createWebBuild(projectDirectory) {
  const directory = await mkdtemp(path.join(tmpdir(), 'sorotta-web-'));
  const removeDirectory = () => rm(directory, { recursive: true, force: true });
  try {
    await promisify(execFile)(
      process.execPath,
      [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--output-dir', directory],
      {
        cwd: path.join(ROOT_DIRECTORY, projectDirectory),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    );
  } catch (error) {
    await removeDirectory();
    throw error;
  }
  return { directory, removeDirectory };
}

/** Builds the dev entry for the web, calls `callback` with the build's directory, and removes that directory. */
export async function withWebBuild(callback) {
  const { directory, removeDirectory } = await createWebBuild('dev');
  return callback(directory).finally(removeDirectory);
}

/** Serves `buildDirectory` on a free loopback port. */
export async function serveWebBuild(buildDirectory) {
  async function readResponse(requestUrl) {
    const { pathname } = new URL(requestUrl, 'http://127.0.0.1');
    const filePath = path.join(
      buildDirectory,
      pathname === '/' ? 'index.html' : path.normalize(decodeURIComponent(pathname)),
    );
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    return readFile(filePath).then(
      (body) => ({ status: 200, contentType, body }),
      () => ({ status: 404, contentType, body: '' }),
    );
  }

  const server = createServer(async (request, response) => {
    const { status, contentType, body } = await readResponse(request.url);
    response.writeHead(status, { 'Content-Type': contentType }).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return { url: `http://127.0.0.1:${server.address().port}`, readResponse, stop: () => once(server.close(), 'close') };
}
