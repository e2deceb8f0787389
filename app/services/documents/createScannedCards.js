import { isInPreparation } from '@sorotta/domain/cases/caseStates.js';
import { createTaskQueue } from '../createTaskQueue.js';
import { getAccountDirectory } from '../storage/accountPaths.js';

/**
 * @typedef {import('./importFile.js').PreparedFile & { readFields?: Record<string, string> }} CardPhoto
 *
 * @typedef {object} ScannedCards
 * @property {(photos: CardPhoto[]) => void} setPendingScan Holds a scan in memory until its member is saved.
 * @property {(memberId: string) => Promise<void>} savePendingScan Never rejects: the card can be photographed again.
 */

const MANIFEST_EXTENSION = '.json';

const getCardKey = ({ cardNumber, cardExpiry, address }) => [cardNumber, cardExpiry, address].join();

/**
 * @param {string} accountId
 * @returns {string}
 */
export function getScannedCardDirectory(accountId) {
  return `${getAccountDirectory(accountId)}/scanned-cards`;
}

/**
 * Keeps the photos from which a member was added on this device, and moves them into the first case that asks for
 * that member's residence card. A scan is deleted with its member, and once the card or its address has changed.
 *
 * @param {Pick<import('../createServices.js').Services, 'platform' | 'accountStore' | 'caseViews' | 'actions'>} dependencies
 * @returns {ScannedCards}
 */
export function createScannedCards({ platform: { files, crashReports }, accountStore, caseViews, actions }) {
  const enqueueTask = createTaskQueue();
  const runTask = (task) => enqueueTask(task).catch(crashReports.reportError);
  const getMember = (memberId) => accountStore.getState().records.members[memberId];
  let pendingPhotos = [];

  function findCardSlot(memberId) {
    return accountStore
      .getState()
      .cases.filter(({ state }) => isInPreparation(state))
      .flatMap(({ id }) => caseViews.getResolvedCase(id)?.documentSlots.map((slot) => ({ ...slot, caseId: id })) ?? [])
      .find((slot) => slot.memberId === memberId && slot.template.readType === 'residenceCard');
  }

  async function writeScan(directory, member, photos) {
    const entries = photos.map(({ bytes, ...properties }, index) => ({
      path: `${directory}/${member.id}-${index}.jpg`,
      properties,
    }));
    const manifest = JSON.stringify({ memberId: member.id, cardKey: getCardKey(member), entries });
    // The manifest goes first, so that no photo is ever stored without the record that deletes it.
    await files.write(`${directory}/${member.id}${MANIFEST_EXTENSION}`, new TextEncoder().encode(manifest));
    await Promise.all(entries.map(({ path }, index) => files.write(path, photos[index].bytes)));
  }

  async function processScan(manifestPath, storedPaths, accountId) {
    const { memberId, cardKey, entries } = JSON.parse(new TextDecoder().decode(await files.read(manifestPath)));
    if (accountStore.getState().accountId !== accountId) return;
    const member = getMember(memberId);
    const isUsable =
      member && getCardKey(member) === cardKey && entries.every(({ path }) => storedPaths.includes(path));
    if (isUsable) {
      const slot = findCardSlot(memberId);
      if (!slot) return;
      for (const { path, properties } of slot.files.length === 0 ? entries : []) {
        await actions.addDocument(slot.caseId, { ...properties, docCode: slot.docCode, bytes: await files.read(path) });
      }
    }
    await Promise.all(entries.map(({ path }) => files.remove(path)));
    await files.remove(manifestPath);
  }

  async function processScans(accountId) {
    const storedPaths = await files.list(getScannedCardDirectory(accountId));
    for (const manifestPath of storedPaths.filter((path) => path.endsWith(MANIFEST_EXTENSION))) {
      await processScan(manifestPath, storedPaths, accountId);
    }
  }

  accountStore.subscribe(({ accountId, members, cases }, previousState) => {
    const hasNewCase = cases.length > previousState.cases.length;
    if (accountId && (hasNewCase || members.length < previousState.members.length)) {
      runTask(() => processScans(accountId));
    }
  });

  return {
    setPendingScan(photos) {
      pendingPhotos = photos;
    },
    async savePendingScan(memberId) {
      const { accountId } = accountStore.getState();
      const photos = pendingPhotos;
      pendingPhotos = [];
      if (photos.length === 0) return;
      await runTask(async () => {
        await writeScan(getScannedCardDirectory(accountId), getMember(memberId), photos);
        await processScans(accountId);
      });
    },
  };
}
