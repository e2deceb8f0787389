import { z } from 'zod';
import { extendPlan } from '../account/extendPlan.js';
import { findAccountId } from '../account/identities.js';
import { getAccount, updateVipUntil } from '../account/queries.js';
import { dateSchema, languageSchema } from '../http/schemas.js';
import { listOffices, upsertOffice } from '../offices/queries.js';
import { officeSchema, priceSchema } from '../offices/schemas.js';
import { deleteAllSessions } from '../sessions/queries.js';
import { ConfigurationError } from '../settings.js';
import { normalizeEmail, normalizePhone } from '../sign-in/normalizeRecipient.js';
import { deactivateStaff, findStaffByEmail, insertStaff, listStaff } from '../staff/queries.js';

/**
 * @typedef {object} OperatorCommand
 * @property {string} usage
 * @property {Record<string, z.ZodType>} options Each is given as `--<name> <value>`.
 * @property {(database: import('../database/createDatabase.js').Database, options: any) => Promise<string>} run
 *   Returns the text to print.
 */

const emailSchema = z.string().transform(normalizeEmail).pipe(z.string('must be an e-mail address'));
const recipientSchema = z
  .string()
  .transform((text) => normalizeEmail(text) ?? normalizePhone(text))
  .pipe(z.string('must be an e-mail address or a phone number'));

const staffOptions = { name: z.string().min(1), email: emailSchema, language: languageSchema.default('ja') };

function requireFound(value, description) {
  if (!value) {
    throw new ConfigurationError(`${description} was not found`);
  }
  return value;
}

async function getAccountId(database, recipient) {
  return requireFound(await findAccountId(database, recipient), `Account ${recipient}`);
}

async function getOfficeId(database, officeName) {
  const office = (await listOffices(database)).find(({ name }) => name === officeName);
  return requireFound(office, `Office "${officeName}"`).id;
}

async function addStaff(database, staff) {
  if (await findStaffByEmail(database, staff.email)) {
    throw new ConfigurationError(`Staff member ${staff.email} already exists`);
  }
  await insertStaff(database, staff);
  return `${staff.email} can sign in to the console`;
}

function formatOffice({ name, licenseType, priceFromJpy, languages }) {
  return `${name}: ${licenseType}, from ${priceFromJpy} JPY, ${languages.join(' ')}`;
}

async function formatStaff(database, officeId) {
  return (await listStaff(database, officeId)).map(({ name, email }) => `  ${name} <${email}>`);
}

/** @type {Record<string, OperatorCommand>} */
export const OPERATOR_COMMANDS = {
  'save-office': {
    usage: '--name <name> --license scrivener|lawyer|inHouse --price <yen> --languages ja,en,vi,zh,ne',
    options: {
      name: officeSchema.shape.name,
      license: officeSchema.shape.licenseType,
      price: z.string().regex(/^\d+$/, 'must be digits only').transform(Number).pipe(priceSchema),
      languages: z
        .string()
        .transform((list) => list.split(/[,\s]+/))
        .pipe(officeSchema.shape.languages),
    },
    async run(database, { name, license, price, languages }) {
      return formatOffice(await upsertOffice(database, { name, licenseType: license, priceFromJpy: price, languages }));
    },
  },

  'list-offices': {
    usage: '',
    options: {},
    async run(database) {
      const lines = [];
      for (const office of await listOffices(database)) {
        lines.push(formatOffice(office), ...(await formatStaff(database, office.id)));
      }
      return [...lines, 'Advisors', ...(await formatStaff(database, null))].join('\n');
    },
  },

  'add-staff': {
    usage: '--office <name> --name <name> --email <address> [--language ja]',
    options: { office: z.string(), ...staffOptions },
    run: async (database, options) =>
      addStaff(database, { ...options, officeId: await getOfficeId(database, options.office) }),
  },

  'add-advisor': {
    usage: '--name <name> --email <address> [--language ja]',
    options: staffOptions,
    run: addStaff,
  },

  'remove-staff': {
    usage: '--email <address>',
    options: { email: emailSchema },
    async run(database, { email }) {
      const staff = requireFound(await findStaffByEmail(database, email), `Staff member ${email}`);
      await deactivateStaff(database, staff.id);
      return `${email} can no longer sign in`;
    },
  },

  'grant-plan': {
    usage: '--account <e-mail or phone> [--until YYYY-MM-DD]',
    options: { account: recipientSchema, until: dateSchema.optional() },
    async run(database, { account, until }) {
      const accountId = await getAccountId(database, account);
      await (until ? updateVipUntil(database, accountId, until) : extendPlan(database, accountId, new Date()));
      const { vipUntil } = await getAccount(database, accountId);
      return `${account} has the paid plan until ${vipUntil}`;
    },
  },

  'end-plan': {
    usage: '--account <e-mail or phone>',
    options: { account: recipientSchema },
    async run(database, { account }) {
      await updateVipUntil(database, await getAccountId(database, account), null);
      return `${account} has the free plan`;
    },
  },

  'revoke-sessions': {
    usage: '',
    options: {},
    async run(database) {
      await deleteAllSessions(database);
      return 'Every device and console must sign in again';
    },
  },
};
