import { TEST_MEMBERS } from '../support/fixtures.js';
import { setNotificationPermission } from '../support/previewPlatform.js';

const account = { members: TEST_MEMBERS };
const openReminders = (device) => device.navigate('Reminders');

export const scenes = [
  { name: 'empty', prepare: openReminders },
  { name: 'scheduled', account, prepare: openReminders },
  { name: 'prompt', account, prepare: (device) => setNotificationPermission(device, 'undetermined') },
  {
    name: 'denied',
    account,
    async prepare(device) {
      await setNotificationPermission(device, 'denied');
      await openReminders(device);
    },
  },
];
