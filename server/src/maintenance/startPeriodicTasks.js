import { setTimeout } from 'node:timers/promises';
import { downloadAllBlanks } from '../blanks/downloadBlanks.js';
import { deleteAbandonedFiles } from '../files/deleteFiles.js';
import { sendUnreadMails } from '../messages/sendUnreadMails.js';
import { disconnectStaleSockets } from '../realtime/acceptSockets.js';
import { DAY, HOUR, MINUTE, SECOND } from '../time.js';
import { deleteExpiredRows } from './deleteExpiredRows.js';

// Every process runs every task, so each task must be safe to run concurrently.
// `firstDelay` keeps a process that restarts more often than `interval` from never running the task.
const PERIODIC_TASKS = [
  { run: disconnectStaleSockets, interval: 10 * SECOND },
  { run: sendUnreadMails, interval: MINUTE },
  { run: deleteExpiredRows, interval: HOUR, firstDelay: 0 },
  { run: deleteAbandonedFiles, interval: HOUR, firstDelay: 0 },
  { run: downloadAllBlanks, interval: DAY, firstDelay: HOUR },
];

async function repeatTask(services, { run, interval, firstDelay = interval }, signal) {
  for (let delay = firstDelay; await setTimeout(delay, true, { signal }).catch(() => false); delay = interval) {
    try {
      await run(services, signal);
    } catch (error) {
      services.logger.error({ err: error, task: run.name }, 'periodic task failed');
    }
  }
}

/**
 * @param {import('../createServices.js').Services} services
 * @returns {{ stop: () => Promise<void> }} `stop` waits for the tasks that are running.
 */
export function startPeriodicTasks(services) {
  const controller = new AbortController();
  const loops = PERIODIC_TASKS.map((task) => repeatTask(services, task, controller.signal));
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
