import { fork } from 'node:child_process';
import { PhotoReadError } from './PhotoReadError.js';

/**
 * Wraps a child process that handles one request at a time. The process starts with the first request, and again after
 * a crash or a timeout. It is a process rather than a thread so that a fault in native code cannot end the server.
 *
 * @param {object} options
 * @param {URL} options.workerUrl
 * @param {number} options.timeoutMilliseconds
 * @returns {{ sendRequest: (request: object) => Promise<any>, stop: () => void }}
 */
export function createWorkerProcess({ workerUrl, timeoutMilliseconds }) {
  let child = null;
  let pendingRequest = null;

  function abort(code, message) {
    child?.kill('SIGKILL');
    child = null;
    pendingRequest?.reject(new PhotoReadError(code, message));
  }

  function startChild() {
    const newChild = fork(workerUrl, {
      serialization: 'advanced',
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const handleFailure = (reason) => {
      if (child === newChild) abort('read_failed', `The worker process failed: ${reason}`);
    };
    newChild.on('error', (error) => handleFailure(error.message));
    newChild.on('exit', (exitCode, signal) => handleFailure(`exitCode ${exitCode}, signal ${signal}`));
    newChild.on('message', ({ result, error }) => {
      if (child !== newChild) return;
      if (error) pendingRequest.reject(new PhotoReadError(error.code, error.message));
      else pendingRequest.resolve(result);
    });
    return newChild;
  }

  async function sendRequest(request) {
    const timer = setTimeout(
      () => abort('read_timeout', `The read exceeded timeoutMilliseconds ${timeoutMilliseconds}`),
      timeoutMilliseconds,
    );
    try {
      return await new Promise((resolve, reject) => {
        pendingRequest = { resolve, reject };
        child ??= startChild();
        child.send(request);
      });
    } finally {
      clearTimeout(timer);
      pendingRequest = null;
    }
  }

  return { sendRequest, stop: () => abort('read_failed', 'The worker process was stopped') };
}
