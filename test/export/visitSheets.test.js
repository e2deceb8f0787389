import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { describePlan } from '@sorotta/domain/itinerary/describePlan.js';
import { getPlanChanges } from '@sorotta/domain/itinerary/planAnswers.js';
import { createPlan } from '@sorotta/domain/itinerary/planner/createPlan.js';
import { SHINJUKU } from '@sorotta/domain/itinerary/test/origins.js';
import { buildManifest } from '@sorotta/filing-set/archive/buildManifest.js';

import { fontSet, listLines, removeWhiteSpace } from '../support/exports.js';
import { changeCase, loadScenario } from '../support/scenarios.js';

const NO_BOX_LEFT = 190.4;
const { caseInput } = await loadScenario('family-visit');
const { caseInput: separateGuarantorCase } = await loadScenario('family-visit-separate-guarantor');

async function layoutDocument(docCode, changes = {}, input = caseInput) {
  const resolvedCase = resolveCase(changeCase(input, changes));
  const entry = buildManifest(resolvedCase).find(({ id }) => id === docCode);
  const { pages } = await fontSet.runLayout(() => entry.buildLayout({ resolvedCase, fontSet }));
  const answers = pages.flatMap((page) => page.answers);
  return {
    pages,
    answers,
    text: removeWhiteSpace(listLines(answers.flatMap(({ operations }) => operations)).join('')),
  };
}

async function listDeclarations(answers) {
  const layout = await layoutDocument('visa-application:hung', { answers });
  return layout.answers
    .filter(({ fieldKey, operations }) => fieldKey === 'visitors.hung.hasVisaDeclaration' && operations.length > 0)
    .map(({ box }) => (box.left === NO_BOX_LEFT ? 'no' : 'yes'));
}

test('each visitor gets two pages in English with day-first dates', async () => {
  const { pages, text } = await layoutDocument('visa-application:hong');

  assert.equal(pages.length, 2);
  assert.match(text, /^DANGTHIHONG21\/11\/1968.*VIETNAM.*30DAYS06\/02\/2027HANEDAAIRPORT.*SONCOMPANYEMPLOYEE/);
});

describe('the place of stay on the visa form', () => {
  async function getText(days) {
    const plan = { ...createPlan({ arrivalDate: '2027-04-03', dayCount: days.length }, SHINJUKU), days };
    return (await layoutDocument('visa-application:hung', { answers: getPlanChanges(caseInput.answers, plan) })).text;
  }

  test("is the inviter's home when a night is spent there", async () => {
    const text = await getText([
      { activity: 'arrival', overnight: true },
      { activity: 'toHome' },
      { activity: 'departure' },
    ]);

    assert.match(text, /AIRLINESNGUYENVANAN090-1234-5678東京都新宿区/i);
  });

  test('is the hotel when every night is spent near the airport', async () => {
    const night = { overnight: true, lodging: 'ホテル見本羽田 03-0000-0000' };

    const text = await getText([
      { activity: 'arrival', ...night },
      { activity: 'airportStay', ...night },
      { activity: 'departure' },
    ]);

    assert.match(text, /SEESCHEDULEOFSTAYホテル見本羽田03-0000-0000NONE/);
  });
});

test('ticks Yes only for the declarations that the visitor makes', async () => {
  const answers = { 'visitors.hung.hasVisaDeclaration': 'yes', 'visitors.hung.visaDeclarations': 'deportation' };

  assert.deepEqual(await listDeclarations(answers), ['no', 'no', 'yes', 'no', 'no', 'no']);
});

test('ticks no declaration while the question is unanswered', async () => {
  assert.deepEqual(await listDeclarations({ 'visitors.hung.hasVisaDeclaration': '' }), []);
});

test('a letter to an embassy names the country, and one to a consulate the city', async () => {
  assert.match((await layoutDocument('invitation-letter', { answers: { mission: 'embassy' } })).text, /^ベトナム/);
  assert.match((await layoutDocument('invitation-letter')).text, /^ホーチミン/);
});

test('the guarantee letter is the same whether the case belongs to the parent or to the resident', async () => {
  const ownCase = {
    ...caseInput,
    applicant: caseInput.sponsor,
    sponsor: null,
    relatives: [caseInput.applicant, ...caseInput.relatives],
  };

  assert.equal(
    (await layoutDocument('visa-guarantee-letter', {}, ownCase)).text,
    (await layoutDocument('visa-guarantee-letter')).text,
  );
});

test('a 90-day schedule continues on further sheets and loses no day', async () => {
  const plan = createPlan({ arrivalDate: '2027-04-03', dayCount: 90, pace: 'active' }, SHINJUKU);

  const { pages, text } = await layoutDocument('schedule-of-stay', {
    answers: getPlanChanges(caseInput.answers, plan),
  });

  assert.ok(pages.length > 2);
  assert.deepEqual(
    describePlan(plan, null).filter((day) => !text.includes(removeWhiteSpace(day.printedActivity))),
    [],
  );
});

test('a run of like days takes one row of the schedule', async () => {
  assert.match(
    (await layoutDocument('schedule-of-stay')).text,
    /2月15日（月）～2027年2月17日（水）招へい人宅で家族と過ごす/,
  );
});

test('six visitors take two sheets of the applicant list', async () => {
  const relatives = ['A', 'B', 'C', 'D', 'E'].map((id) => ({ ...caseInput.relatives[0], id, givenName: id }));

  const { pages, text } = await layoutDocument('applicant-list', {
    relatives,
    answers: { visitorIds: 'hung,A,B,C,D,E' },
  });

  assert.equal(pages.length, 2);
  assert.match(text, /DANGE/);
});

describe('with a separate guarantor', () => {
  async function getText(docCode, answers) {
    return (await layoutDocument(docCode, { answers }, separateGuarantorCase)).text;
  }

  test('the guarantee letter names the guarantor and the relationships from his side', async () => {
    assert.match(
      await getText('guarantor-letter:ram'),
      /調理師THAPARAMBAHADUR.*GURUNGDILBAHADURは私の義父、GURUNGMAYAは私の義母です。$/,
    );
  });

  test('the invitation letter names the inviter and the relationships from her side', async () => {
    assert.match(await getText('invitation-letter'), /GURUNGSITA.*GURUNGDILBAHADURは私の父、GURUNGMAYAは私の母です。$/);
  });

  test('the applicant list gives both relationships', async () => {
    assert.match(await getText('applicant-list'), /申請人は招へい人の父申請人は身元保証人の義父/);
  });

  test('the visa form describes the guarantor and then the inviter', async () => {
    assert.match(
      await getText('visa-application:dil'),
      /THAPARAMBAHADUR.*SON-IN-LAWCOOKNEPAL,SKILLEDLABORGURUNGSITA.*DAUGHTER.*NEPAL,DEPENDENT/,
    );
  });

  test('the visa form names an unrelated guarantor as an acquaintance', async () => {
    assert.match(
      await getText('visa-application:dil', { 'visitors.dil.kinshipToGuarantor': 'acquaintance' }),
      /ACQUAINTANCECOOK/,
    );
  });

  test('the visa form names only the inviter once the visitors pay', async () => {
    const text = await getText('visa-application:dil', { visitCostPayer: 'visitors' });

    assert.match(text, /DAUGHTER.*SAMEASABOVE/);
    assert.doesNotMatch(text, /THAPA/);
  });
});
