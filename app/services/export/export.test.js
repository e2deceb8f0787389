import { findOfficialBlank } from '@sorotta/domain/forms/index.js';
import { buildManifest, isApplicationEntry } from '@sorotta/filing-set/archive/buildManifest.js';
import { waitFor } from '@testing-library/react-native';
import { createExportServices } from '../../test/createExportServices.js';
import { BLANK_CASE } from '../../test/fixtures.js';
import { loadExporter } from './loadExporter.js';
import { cacheOfficialBlanks, readCachedBlanks, watchCasesForBlanks } from './officialBlanks.js';

const BLANK = findOfficialBlank('isa-extension-n-engineer');
const BLANK_BYTES = new Uint8Array([1, 2, 3]);
const LIST_RESPONSE = { data: { hashes: [BLANK.sha256] } };
const ONLINE_ENVIRONMENT = { store: { getState: () => ({ isOnline: true }) } };

async function createCaseServices() {
  const services = await createExportServices({ cases: [BLANK_CASE] });
  const onlineServices = { ...services, environment: ONLINE_ENVIRONMENT };
  return { services, onlineServices, resolvedCase: services.caseViews.getResolvedCase(BLANK_CASE.id) };
}

test("builds the application on Expo's runtime, whose TextDecoder knows only UTF-8", async () => {
  const { services, resolvedCase } = await createCaseServices();
  expect(() => new TextDecoder('latin1')).toThrow(RangeError);

  const exporter = await loadExporter(services);
  const file = await exporter.buildFile(resolvedCase, {
    entries: buildManifest(resolvedCase).filter(isApplicationEntry),
  });

  expect(file.fileName).toBe('Renewal application form Nguyễn Văn An.pdf');
  expect(new TextDecoder().decode(file.bytes.subarray(0, 5))).toBe('%PDF-');
});

test('requests no blank that the server does not list', async () => {
  const { services, onlineServices, resolvedCase } = await createCaseServices();
  services.api.get.mockResolvedValueOnce({ data: { hashes: [] } });

  expect(await cacheOfficialBlanks(onlineServices, resolvedCase)).toBe('typeset');
  expect(services.api.get).toHaveBeenLastCalledWith('/blanks');
});

test('typesets when the server is unreachable', async () => {
  const { onlineServices, resolvedCase } = await createCaseServices();

  expect(await cacheOfficialBlanks(onlineServices, resolvedCase)).toBe('typeset');
});

test('keeps a downloaded blank for offline use', async () => {
  const { services, onlineServices, resolvedCase } = await createCaseServices();
  services.api.get.mockResolvedValueOnce(LIST_RESPONSE).mockResolvedValueOnce({ data: BLANK_BYTES.buffer });

  await cacheOfficialBlanks(onlineServices, resolvedCase);

  expect(await cacheOfficialBlanks(services, resolvedCase)).toBe('official');
  expect(await readCachedBlanks(services.platform, resolvedCase)).toEqual(new Map([[BLANK.id, BLANK_BYTES]]));
});

test('requests the blank when a case starts', async () => {
  const services = await createExportServices();
  services.api.get.mockResolvedValueOnce(LIST_RESPONSE);
  watchCasesForBlanks({ ...services, environment: ONLINE_ENVIRONMENT });

  services.actions.createCase({ procedureCode: BLANK_CASE.procedureCode, memberId: BLANK_CASE.memberId });

  await waitFor(() => expect(services.api.get).toHaveBeenCalledWith(`/blanks/${BLANK.sha256}`, expect.anything()));
});
