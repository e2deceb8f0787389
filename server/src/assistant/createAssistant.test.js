import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFee, summarizeFee } from '@sorotta/domain/procedures/fees.js';
import { PROCEDURES } from '@sorotta/domain/procedures/index.js';
import { buildCompletion, startModelServer } from '../../test/startModelServer.js';
import { createAssistant } from './createAssistant.js';

const TODAY = '2027-01-08';
const PHOTO_QUESTION = 'What size is the photo?';
const APPLICANT = {
  id: 'an',
  relation: 'self',
  familyName: 'Nguyen',
  givenName: 'An',
  birthDate: '1994-05-12',
  nationality: 'VNM',
  status: 'engineer',
  periodOfStay: '36',
  stayExpiry: '2027-03-14',
  postalCode: '2310023',
};
const defaultAssistant = createAssistant();

function buildCase(caseId, applicantChanges = {}, caseChanges = {}) {
  const applicant = { ...APPLICANT, ...applicantChanges };
  return {
    caseId,
    caseInput: {
      today: TODAY,
      language: 'ja',
      procedureCode: 'renewal-engineer',
      applicant,
      answers: {},
      documents: [],
      ...caseChanges,
    },
  };
}

function askQuestion(question, { assistant = defaultAssistant, cases = [] } = {}) {
  return assistant.answerQuestion({ language: 'en', question, today: TODAY, cases });
}

test('answers with the source, its date, a screen and follow-up questions', async () => {
  const reply = await askQuestion('How early can I renew?');

  assert.equal(reply.isAnswered, true);
  assert.match(reply.answer, /3 months before.*Source checked: 8 November 2026$/s);
  assert.equal(reply.sourceUrl, 'https://www.moj.go.jp/isa/applications/procedures/16-3.html');
  assert.deepEqual(reply.screenLink, { route: 'ProcedurePicker', params: { group: 'renewal' } });
  assert.equal(reply.followUpQuestions.length, 3);
});

test('marks an answer whose source is not a government page', async () => {
  assert.match((await askQuestion('Can I translate it myself?')).answer, /unofficial guide/);
});

test('declines an unrelated question and offers an office', async () => {
  const reply = await askQuestion('Who won the world cup?');

  assert.equal(reply.isAnswered, false);
  assert.equal(reply.sourceUrl, null);
  assert.match(reply.answer, /partner office/);
});

test('does not count a greeting as an answered question', async () => {
  const reply = await askQuestion('Hello!');

  assert.equal(reply.isAnswered, false);
  assert.match(reply.answer, /^Ask me/);
});

test('refuses to predict approval', async () => {
  assert.match((await askQuestion('What are my chances of getting PR?')).answer, /cannot predict/);
});

test('asks for a shorter question when a message exceeds the length limit', async () => {
  const reply = await askQuestion('How do I renew? '.repeat(100));

  assert.equal(reply.isAnswered, false);
  assert.match(reply.answer, /shorter question/);
});

const CASE_QUESTIONS = [
  ['missing documents', 'What am I still missing?', /Papers still missing:.*Passport/s],
  ['office', 'Where do I file?', /Yokohama District Office/],
  ['deadline', 'By when do I have to apply?', /14 December 2026\nDeadline: 14 March 2027/],
  ['fee', 'How much will my renewal cost?', /Nguyen An\nFee: ¥10,000 to ¥75,000/],
];

for (const [topic, question, expectedPattern] of CASE_QUESTIONS) {
  test(`states the ${topic} of an open case`, async () => {
    const reply = await askQuestion(question, { cases: [buildCase('own')] });

    assert.match(reply.answer, expectedPattern);
    assert.deepEqual(reply.screenLink, { route: 'Case', params: { caseId: 'own' } });
  });
}

test('selects the case of the member whom the question names', async () => {
  const cases = [buildCase('spouse', { relation: 'spouse', stayExpiry: '2027-05-01' }), buildCase('own')];

  const reply = await askQuestion('What is the deadline for my wife’s renewal?', { cases });

  assert.match(reply.answer, /1 May 2027/);
  assert.doesNotMatch(reply.answer, /14 March 2027/);
});

test('ignores an open case of another procedure', async () => {
  const reply = await askQuestion('How much does permanent residence cost?', { cases: [buildCase('own')] });

  assert.match(reply.answer, /¥200,000/);
});

test('selects the case of the notice that the question names', async () => {
  const cases = [buildCase('notice', {}, { procedureCode: 'card-address-notice' }), buildCase('own')];

  const reply = await askQuestion('What is missing for my address notice?', { cases });

  assert.equal(reply.screenLink.params.caseId, 'notice');
  assert.doesNotMatch(reply.answer, /Engineer renewal/);
});

test('gives the time limit of a notice that has no processing time', async () => {
  const cases = [buildCase('notice', {}, { procedureCode: 'card-address-notice' })];

  const reply = await askQuestion('How long does it take?', { cases });

  assert.match(reply.answer, /no standard processing time.*Within 14 days/s);
});

test('names the sponsor’s office for a dependent who is abroad', async () => {
  const spouse = { id: 'mai', relation: 'spouse', postalCode: undefined };
  const cases = [buildCase('spouse', spouse, { procedureCode: 'sponsor-dependent', sponsor: APPLICANT })];

  const reply = await askQuestion('Where do I apply to bring my wife?', { cases });

  assert.match(reply.answer, /Yokohama District Office/);
});

test('lists what is missing from a parent’s visit', async () => {
  const mother = { id: 'hong', relation: 'other', kinship: 'mother' };
  const cases = [buildCase('visit', mother, { procedureCode: 'family-visit', sponsor: APPLICANT }), buildCase('own')];

  const reply = await askQuestion('What is missing for my mother’s visit?', { cases });

  assert.match(reply.answer, /^Visitor visa for family.*Proof of kinship/s);
});

test('cites the fee’s own source for a permanent residence case', async () => {
  const cases = [buildCase('permanent', {}, { procedureCode: 'permanent-work' })];

  const reply = await askQuestion('How much is the fee?', { cases });

  assert.match(reply.answer, /Fee: ¥200,000/);
  assert.equal(reply.sourceUrl, 'https://www.moj.go.jp/isa/applications/procedures/16-4.html');
});

for (const { code, title, feeSchedule } of PROCEDURES) {
  test(`states the scheduled fee of ${code}`, async () => {
    const fee = getFee(feeSchedule, TODAY);

    const reply = await askQuestion(`${title.en}: how much is the fee?`);

    assert.match(reply.answer, fee.bands.length > 0 ? new RegExp(summarizeFee(fee).en) : /is free|no fee/);
  });
}

test('does not read the Nepali title of a card renewal as a renewal of stay', async () => {
  const { title } = PROCEDURES.find(({ code }) => code === 'card-validity-renewal');

  const reply = await askQuestion(`${title.ne}: शुल्क कति लाग्छ?`);

  assert.match(reply.answer, /is free|no fee/i);
});

test('returns the model’s wording with the retrieved source', async (testContext) => {
  const { modelUrl } = await startModelServer(testContext, { body: buildCompletion('It is 4 cm by 3 cm.') });

  const reply = await askQuestion(PHOTO_QUESTION, { assistant: createAssistant({ modelUrl }) });

  assert.equal(reply.answer, 'It is 4 cm by 3 cm.\n\nSource checked: 2026');
});

test('sends the model no form contents', async (testContext) => {
  const { modelUrl, requests } = await startModelServer(testContext, { body: buildCompletion('Reworded.') });
  const options = { assistant: createAssistant({ modelUrl }), cases: [buildCase('own')] };

  await askQuestion(PHOTO_QUESTION, options);
  for (const [, question] of CASE_QUESTIONS) await askQuestion(question, options);

  assert.equal(requests.length, 1);
  assert.doesNotMatch(JSON.stringify(requests), /Nguyen|1994|2027|2310023|Yokohama/i);
});

const FALLBACK_RESPONSES = {
  fails: { status: 500, body: {} },
  'predicts approval': { body: buildCompletion('With this photo you will be approved.') },
};

for (const [description, response] of Object.entries(FALLBACK_RESPONSES)) {
  test(`returns the retrieved answer when the model ${description}`, async (testContext) => {
    const { modelUrl } = await startModelServer(testContext, response);

    const reply = await askQuestion(PHOTO_QUESTION, { assistant: createAssistant({ modelUrl }) });

    assert.deepEqual(reply, await askQuestion(PHOTO_QUESTION));
  });
}
