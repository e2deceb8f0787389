const account = { scenarioName: 'renewal-engineer' };

function editApplicant({ page, account: { members } }, properties) {
  const member = { id: members[0].id, ...properties };
  return page.evaluate((changes) => globalThis.sorotta.services.actions.saveMember(changes), member);
}

async function editOffline(device) {
  await device.navigate('Sync');
  await device.setOffline(true);
  await editApplicant(device, { address: '東京都中野区中野4-8-1', passportExpiry: '2031-08-02' });
}

async function addUnreadableFile({ page, navigate, synchronize, account: { caseId } }) {
  await navigate('Sync');
  await page.evaluate((id) => {
    const document = { docCode: 'passport', fileName: 'IMG_2041.jpg', mime: 'image/jpeg', pages: 1 };
    return globalThis.sorotta.services.actions.addDocument(id, { ...document, bytes: Uint8Array.of(1, 2, 3) });
  }, caseId);
  await synchronize();
}

export const scenes = [
  { name: 'saved', prepare: (device) => device.navigate('Sync') },
  {
    name: 'offline',
    async prepare(device) {
      await device.navigate('Sync');
      await device.setOffline(true);
    },
  },
  { name: 'waiting', account, prepare: editOffline },
  {
    name: 'conflicts',
    account,
    async prepare(device, harness) {
      await editOffline(device);
      const otherDevice = await harness.openDevice({ account: device.account });
      await otherDevice.synchronize();
      await editApplicant(otherDevice, {
        address: '東京都新宿区百人町1-2-3 さくらハイツ305',
        passportExpiry: '2031-02-08',
      });
      await otherDevice.synchronize();
      await otherDevice.close();
      await device.setOffline(false);
      await device.page.getByTestId('conflict-card').first().waitFor();
    },
  },
  { name: 'rejected', account, prepare: addUnreadableFile },
  {
    name: 'confirm-discard',
    account,
    async prepare(device) {
      await addUnreadableFile(device);
      await device.page.getByRole('button', { name: device.t('sync:rejected.discard'), exact: true }).click();
    },
  },
  {
    name: 'storage-full',
    isIsolated: true,
    account,
    async prepare(device) {
      await device.synchronize();
      await device.page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new DOMException('storage is full', 'QuotaExceededError');
        };
      });
      await editOffline(device);
    },
  },
];
