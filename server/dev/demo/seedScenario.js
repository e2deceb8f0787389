import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { addDays, addMonths, countDaysBetween, getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { listTaxYears } from '@sorotta/domain/documents/taxYears.js';
import { storeFile } from '../../src/files/storedFiles.js';
import { seedRecords } from '../seedRecords.js';

const SCENARIO_DIRECTORY = path.join(import.meta.dirname, '../../../test/scenarios');
const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;
const RECENT_MONTH_COUNT = 6;

/**
 * @typedef {import('@sorotta/domain/cases/types.js').Member} Member
 * @typedef {import('@sorotta/domain/cases/types.js').CaseRecord} CaseRecord
 */

/**
 * Reads test/scenarios/<scenarioName>.json. Recent dates, future dates and tax years keep their distance from `today`,
 * so that no certificate or card expires as time passes.
 *
 * @param {string} scenarioName
 * @param {string} today
 * @returns {Promise<object>} A case file.
 */
export async function readScenario(scenarioName, today) {
  const json = await readFile(path.join(SCENARIO_DIRECTORY, `${scenarioName}.json`), 'utf8');
  const scenarioToday = JSON.parse(json).today;
  const dayCount = countDaysBetween(scenarioToday, today);
  const taxYearCount = listTaxYears(today, 1)[0] - listTaxYears(scenarioToday, 1)[0];
  const isRecentDate = (value) => ISO_DATE.test(value) && value > addMonths(scenarioToday, -RECENT_MONTH_COUNT);
  return JSON.parse(json, (key, value) => {
    if (key.endsWith('.taxYear')) {
      return String(Number(value) + taxYearCount);
    }
    return isRecentDate(value) ? addDays(value, dayCount) : value;
  });
}

// A scenario names its members with short ids, which also occur as answers and inside field keys and document codes.
function assignMemberIds(people) {
  const members = people.map((person) => ({ ...person, id: randomUUID() }));
  const memberIds = new Map(people.map(({ id }, index) => [id, members[index].id]));
  const replaceIds = (text) => text.replace(/[^.:,]+/g, (segment) => memberIds.get(segment) ?? segment);
  return { members, replaceIds };
}

async function storeDocument(services, accountId, { path: relativePath, ...properties }) {
  const bytes = await readFile(path.join(SCENARIO_DIRECTORY, relativePath));
  const { id: fileId, mime, pages, byteCount } = await storeFile(services, { accountId, fileId: randomUUID(), bytes });
  return { id: randomUUID(), fileId, fileName: path.basename(relativePath), mime, pages, byteCount, ...properties };
}

/**
 * Stores the people, files and case of test/scenarios/<scenarioName>.json in an account.
 *
 * @param {import('../../src/createServices.js').Services} services
 * @param {object} options
 * @param {string} options.accountId
 * @param {string} [options.scenarioName]
 * @param {(caseRecord: CaseRecord) => CaseRecord} [options.changeCase] Edits the case before it is stored.
 * @param {(member: Member) => Member} [options.changeMember] Edits each member before it is stored.
 * @returns {Promise<{ members: Member[], caseRecord: CaseRecord }>} The applicant is the first member.
 */
export async function seedScenario(services, options) {
  const { accountId, scenarioName = 'renewal-engineer' } = options;
  const { changeCase = (caseRecord) => caseRecord, changeMember = (member) => member } = options;
  const scenario = await readScenario(scenarioName, getTokyoDate(services.clock.now()));
  const { procedureCode, applicant, sponsor, relatives = [], answers } = scenario;
  const { members, replaceIds } = assignMemberIds([applicant, sponsor, ...relatives].filter(Boolean).map(changeMember));

  const caseRecord = changeCase({
    id: randomUUID(),
    procedureCode,
    memberId: members[0].id,
    sponsorMemberId: sponsor ? members[1].id : null,
    answers: Object.fromEntries(Object.entries(answers).map((answer) => answer.map(replaceIds))),
    documents: await Promise.all(
      scenario.documents.map((document, position) =>
        storeDocument(services, accountId, { ...document, docCode: replaceIds(document.docCode), position }),
      ),
    ),
  });
  await seedRecords(services, { accountId, members, cases: [caseRecord] });
  return { members, caseRecord };
}
