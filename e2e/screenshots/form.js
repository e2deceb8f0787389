import { MAX_MEMBER_COUNT } from '@sorotta/domain/limits.js';
import { cancelCase } from '../support/caseChanges.js';
import { TEST_MEMBERS } from '../support/fixtures.js';

const GIVEN_NAMES = ['Bình', 'Châu', 'Dũng', 'Giang', 'Hà', 'Khánh', 'Linh', 'Phương', 'Thanh'];
const FAMILY_NAMES = ['Nguyễn', 'Lê', 'Phạm'];

const account = { scenarioName: 'renewal-engineer' };
const createAccount = (properties) => ({ ...account, changeCase: (record) => ({ ...record, ...properties }) });
const blankAccount = createAccount({ answers: {} });
const siblings = FAMILY_NAMES.flatMap((familyName) =>
  GIVEN_NAMES.map((givenName, index) => ({
    ...TEST_MEMBERS[1],
    relation: 'other',
    kinship: 'youngerSister',
    familyName,
    givenName,
    ...(index === 1 && { address: '', cardNumber: '' }),
  })),
).slice(0, MAX_MEMBER_COUNT - TEST_MEMBERS.length);

const openForm = (device, fieldKey) => device.navigate('Form', { caseId: device.account.caseId, fieldKey });

function createSectionScene(sectionKey, sceneAccount) {
  return {
    name: sectionKey,
    account: sceneAccount,
    async prepare(device) {
      await openForm(device);
      await device.page.getByTestId(`section-${sectionKey}`).click();
    },
  };
}

/** Opens the form at `fieldKey`, and passes that field's locator to `prepareField`. */
function createFieldScene(name, sceneAccount, fieldKey, prepareField) {
  return {
    name,
    account: sceneAccount,
    async prepare(device) {
      await openForm(device, fieldKey);
      await prepareField?.(device.page.getByTestId(`field-${fieldKey}`), device);
    },
  };
}

const openPicker = (field) => field.getByRole('button').click();

export const scenes = [
  { name: 'new', account: blankAccount, prepare: (device) => openForm(device) },
  { name: 'complete', account, prepare: (device) => openForm(device) },
  createFieldScene('inline-error', account, 'postalCode', async (field) => {
    await field.getByRole('textbox').fill('12345');
    await field.getByRole('alert').waitFor();
  }),
  createFieldScene('address-offer', account, 'postalCode', async (field) => {
    await field.getByRole('textbox').fill('5300001');
    await field.getByRole('button').waitFor();
  }),
  createFieldScene('missing-answers', blankAccount, 'desiredPeriod'),
  createFieldScene('warning', createAccount({ answerSources: { jobTitle: 'photoRead' } }), 'salary', async (field) => {
    await field.getByRole('textbox').fill('4560000');
    await field.getByRole('textbox').blur();
  }),
  createFieldScene('occupation', account, 'occupation', openPicker),
  createFieldScene('multiple-choice', account, 'otherJobTypes', openPicker),
  createFieldScene('sponsor', { scenarioName: 'renewal-dependent' }, 'sponsorMemberId'),
  {
    name: 'read-only',
    account,
    async prepare(device) {
      await cancelCase(device);
      await openForm(device, 'desiredPeriod');
    },
  },
  createSectionScene('employer', blankAccount),
  createSectionScene('relatives', blankAccount),
  createFieldScene('many-relatives', { ...account, members: siblings }, 'relatives'),
  createSectionScene('career', account),
  createFieldScene('remove-row', account, 'workHistory', (field, { t }) =>
    field.getByRole('button', { name: t('fields:rows.remove', { number: 1 }) }).click(),
  ),
];
