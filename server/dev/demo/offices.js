import { upsertOffice } from '../../src/offices/queries.js';
import { findStaffByEmail, insertStaff } from '../../src/staff/queries.js';

export const DEMO_STAFF_EMAILS = {
  inHouse: 'office@sorotta.test',
  scrivener: 'scrivener@sorotta.test',
  lawyer: 'lawyer@sorotta.test',
  standIn: 'echo@sorotta.test',
  advisor: 'advisor@sorotta.test',
};

const DEMO_OFFICES = [
  {
    name: 'Sorotta Office',
    licenseType: 'inHouse',
    priceFromJpy: 19_800,
    languages: ['ja', 'en', 'vi', 'zh', 'ne'],
    staff: { name: '佐藤 美咲', email: DEMO_STAFF_EMAILS.inHouse },
  },
  {
    name: 'Aoba Demo Scrivener Office',
    licenseType: 'scrivener',
    priceFromJpy: 33_000,
    languages: ['ja', 'vi', 'ne'],
    staff: { name: '青葉 健一', email: DEMO_STAFF_EMAILS.scrivener },
  },
  {
    name: 'Echo Demo Office (automatic replies)',
    licenseType: 'scrivener',
    priceFromJpy: 44_000,
    languages: ['ja', 'en'],
    staff: { name: 'Echo', email: DEMO_STAFF_EMAILS.standIn },
  },
  {
    name: 'Minato Demo Law Office',
    licenseType: 'lawyer',
    priceFromJpy: 88_000,
    languages: ['ja', 'en', 'zh'],
    staff: { name: '港 直子', email: DEMO_STAFF_EMAILS.lawyer },
  },
];

async function insertStaffIfAbsent(database, staff) {
  if (!(await findStaffByEmail(database, staff.email))) {
    await insertStaff(database, { ...staff, language: 'ja' });
  }
}

/**
 * Creates the fictional offices, their staff and an advisor, unless they exist.
 *
 * @param {import('../../src/database/createDatabase.js').Database} database
 * @returns {Promise<void>}
 */
export async function seedDemoOffices(database) {
  for (const office of DEMO_OFFICES) {
    const { id: officeId } = await upsertOffice(database, office);
    await insertStaffIfAbsent(database, { ...office.staff, officeId });
  }
  await insertStaffIfAbsent(database, { name: 'Mai Tanaka', email: DEMO_STAFF_EMAILS.advisor });
}
