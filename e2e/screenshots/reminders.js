import { TEST_MEMBERS } from '../support/fixtures.js';
import { setNotificationPermission } from '../support/previewPlatform.js';

const account = { members: TEST_MEMBERS };
const openReminders = (device) => device.navigate('Reminders');

export const scenes = [
  { name: 'empty', prepare: openReminders },
  { name: 'scheduled', account, prepare: openReminders },
  { name: 'prompt', account, prepare: (device) => setNotificationPermission(device, 'undetermined') },
  ...['undetermined', 'denied'].map((permission) => ({
    name: permission,
    account: { members: [TEST_MEMBERS[0], { ...TEST_MEMBERS[2], cardExpiry: '2026-12-30' }] },
    async prepare(device) {
      await openReminders(device);
      await setNotificationPermission(device, permission);
    },
  })),
  {
    name: 'disabled',
    account,
    async prepare(device) {
      await openReminders(device);
      await device.page.getByRole('switch').click();
    },
  },
];
