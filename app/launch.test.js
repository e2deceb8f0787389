import { renderAsync, screen } from '@testing-library/react-native';
import { App } from '../App.js';
import { createTestServices } from './test/createTestServices.js';
import { COMPLETE_CASE, TEST_MEMBERS } from './test/fixtures.js';

// Each factory runs when its module is first evaluated, which a static import does before any constant exists.
function mockRecordEvaluation(moduleName) {
  (globalThis.evaluatedModuleNames ??= []).push(moduleName);
  return {};
}

jest.mock('@cantoo/pdf-lib', () => mockRecordEvaluation('pdf-lib'));
jest.mock('@cantoo/fontkit', () => mockRecordEvaluation('fontkit'));
jest.mock('./services/export/pdfFonts.js', () => mockRecordEvaluation('pdfFonts'));
jest.mock('@sorotta/domain/postal/postalData.json', () => mockRecordEvaluation('postalData'));
jest.mock('jszip', () => mockRecordEvaluation('jszip'));
jest.mock('jpeg-js', () => mockRecordEvaluation('jpeg-js'));

afterEach(() => {
  delete globalThis.evaluatedModuleNames;
});

test('launch evaluates no PDF library, PDF font, postal table or codec', async () => {
  const services = await createTestServices({ members: TEST_MEMBERS, cases: [COMPLETE_CASE] });

  await renderAsync(<App services={services} />);

  expect(await screen.findByText('Engineer renewal')).toBeOnTheScreen();
  expect(globalThis.evaluatedModuleNames).toBeUndefined();
});

test('an evaluation is recorded', () => {
  require('@sorotta/filing-set/archive/writeZip.js');

  expect(globalThis.evaluatedModuleNames).toEqual(['jszip']);
});
