import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { composeReasonLetter } from '@sorotta/domain/letters/reasonLetter.js';
import { layoutEmployerPacket } from '@sorotta/filing-set/letters/layoutEmployerPacket.js';
import { fontSet } from '../support/exports.js';
import { listEntryIds, readEntryLines, readPageLines } from '../support/manifestEntries.js';
import { changeCase, loadScenario, removeDocument } from '../support/scenarios.js';

const { caseInput } = await loadScenario('renewal-engineer');
const { caseInput: caseWithLetters } = await loadScenario('renewal-engineer-dispatched');

const composeLetter = (answers) => composeReasonLetter(resolveCase(changeCase(caseInput, { answers })));

describe('the reason letter', () => {
  test('is not in the set until a topic is chosen', () => {
    assert.equal(listEntryIds(caseInput).includes('reason-letter'), false);
  });

  test('words a topic in Japanese and gives its meaning', () => {
    const [{ text, composedText }] = composeLetter({ mentionsHousehold: 'yes' });

    assert.equal(text, '現在、妻のTRAN THI MAI、子のNGUYEN MINHと同居しております。');
    assert.equal(composedText.vi, 'Tôi đang sống cùng TRAN THI MAI (Vợ), NGUYEN MINH (Con).');
  });

  test('leaves out a sentence whose fact is unanswered', () => {
    const [{ text }] = composeLetter({ mentionsWork: 'yes', salary: '', jobType: '' });

    assert.equal(text, '現在は、株式会社みなと技研に勤務しております。');
  });

  test('drops a topic that a later answer contradicts', () => {
    assert.deepEqual(composeLetter({ mentionsPayments: 'yes', hasArrears: 'yes' }), []);
  });

  test('prints the user’s own wording in place of the composed one', () => {
    const [{ text }] = composeLetter({ mentionsWork: 'yes', mentionsWorkText: '設計の仕事をしています。' });

    assert.equal(text, '設計の仕事をしています。');
  });

  test('starts no line with closing punctuation', async () => {
    const answers = { mentionsOwnWords: 'yes', ownWords: '設計、開発（保守）。'.repeat(60) };

    const lines = await readEntryLines(changeCase(caseInput, { answers }), 'reason-letter');

    assert.deepEqual(
      lines.filter((line) => /^[、。）]/.test(line)),
      [],
    );
    assert.equal(lines.join('').match(/設計/g).length, 60);
  });
});

describe('the explanation letter', () => {
  const answers = {
    'documents.tax-certificates.isUnavailable': 'yes',
    'documents.tax-certificates.unavailableCause': 'notResident',
  };
  const waivedCase = changeCase(removeDocument(caseInput, 'tax-certificates'), { answers });

  test('takes the position of the waived document', () => {
    assert.equal(
      listEntryIds(waivedCase).indexOf('explanation:tax-certificates'),
      listEntryIds(caseInput).indexOf('tax-certificates'),
    );
  });

  test('names the document and the reason in Japanese', async () => {
    const text = (await readEntryLines(waivedCase, 'explanation:tax-certificates')).join('');

    assert.match(text, /住民税の課税証明書・納税証明書/);
    assert.match(text, /日本に住所がなかったため/);
  });
});

test('the résumé lists each school and job once, in order', async () => {
  const lines = await readEntryLines(caseWithLetters, 'generated-resume');

  assert.deepEqual(
    lines.filter((line) => /入学|卒業|入社|退社/.test(line)).map((line) => line.split(/\s/).at(-1)),
    ['入学', '卒業', '入社', '退社', '入社', '退社', '入社（現在に至る）'],
  );
});

describe('the employer’s packet', () => {
  const resolvedCase = resolveCase(
    changeCase(removeDocument(caseInput, 'category-proof'), { answers: { isEmployerFilling: 'yes' } }),
  );
  const layoutPacket = () => fontSet.runLayout(() => layoutEmployerPacket({ resolvedCase, fontSet }));

  test('asks only for the documents that are still missing', async () => {
    const text = readPageLines((await layoutPacket()).pages[0]).join('');

    assert.match(text, /申請書（所属機関等作成用）.*所属機関のカテゴリーを証明する文書/);
    assert.doesNotMatch(text, /代表者に関する申告書/);
  });

  test('encloses the employer’s sheets and none of the applicant’s', async () => {
    const [, ...sheets] = (await layoutPacket()).pages;

    assert.deepEqual(
      sheets.map(
        (page) =>
          readPageLines(page)
            .join('')
            .match(/(所属機関|申請人)等作成用/)[1],
      ),
      ['所属機関', '所属機関'],
    );
  });
});
