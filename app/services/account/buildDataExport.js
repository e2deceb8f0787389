import { buildCaseInput } from '@sorotta/domain/cases/buildCaseInput.js';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { formatAmount, getDisplayValue } from '@sorotta/domain/fields/formatValue.js';
import { MEMBER_FIELDS } from '@sorotta/domain/members/memberFields.js';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { normalizeMember } from '@sorotta/domain/members/normalizeMember.js';
import { isReadFromSnapshot } from '@sorotta/domain/sync/caseRules.js';
import { createFileName, createNumberedFileName } from '@sorotta/filing-set/archive/fileNames.js';
import { writeZip } from '@sorotta/filing-set/archive/writeZip.js';
import { yieldToEventLoop } from '@sorotta/filing-set/timeSlices.js';
import dayjs from 'dayjs';
import { downloadBytes } from '../api/downloadBytes.js';
import { EXTENSIONS_BY_MIME, getStoredFileName } from '../storage/accountPaths.js';

/**
 * @typedef {Record<'family' | 'cases' | 'messages' | 'otherFiles', string>
 *   & { senders: Record<'user' | 'ai' | 'office' | 'advisor', string> }} ExportNames In the user's language.
 */

function createTextEntry(name, paragraphs) {
  return { name, readBytes: () => new TextEncoder().encode(`${paragraphs.join('\n\n')}\n`) };
}

function formatFields(title, resolvedFields, language) {
  const lines = resolvedFields
    .filter(({ rawValue }) => rawValue)
    .map((resolvedField) => `${resolvedField.field.label[language]}: ${getDisplayValue(resolvedField, language)}`);
  return lines.length > 0 ? [[`[${title}]`, ...lines].join('\n')] : [];
}

function formatMember(member, { today, language }) {
  const values = normalizeMember(member, today);
  const resolvedFields = Object.values(MEMBER_FIELDS).map((field) => ({
    field,
    options: field.options,
    rawValue: member[field.key],
    value: values[field.key],
  }));
  return formatFields(getFullName(member), resolvedFields, language);
}

function formatMessage({ sender, sentAt, text, quoteJpy, photoKey }, { senders, otherFiles }) {
  const heading = `${dayjs(sentAt).format('YYYY-MM-DD HH:mm')} ${senders[sender]}`;
  return [heading, text, quoteJpy && `¥${formatAmount(quoteJpy)}`, photoKey && `${otherFiles}/${photoKey}.jpg`]
    .filter(Boolean)
    .join('\n');
}

function listCaseEntries(caseRecord, directory, { members, cases }, { today, language, readDocumentBytes }) {
  const caseInput = isReadFromSnapshot(caseRecord, members)
    ? caseRecord.snapshot
    : buildCaseInput({ caseRecord, members, cases, today, language });
  const { procedure, applicant, sections, documentSlots } = resolveCase({ ...caseInput, language });
  const title = `${procedure.title[language]} - ${getFullName(applicant)}`;
  const paragraphs = [
    ...sections.flatMap(({ section, fields }) => formatFields(section.title[language], fields, language)),
    ...documentSlots.flatMap(({ name, fields }) => formatFields(name[language], fields, language)),
  ];
  const documentEntries = caseRecord.documents.map((document, index) => {
    const slotName = documentSlots.find(({ docCode }) => docCode === document.docCode)?.name[language];
    const fileName = createNumberedFileName(index, slotName ?? document.fileName, EXTENSIONS_BY_MIME[document.mime]);
    return { name: `${directory}/${fileName}`, readBytes: () => readDocumentBytes(document) };
  });
  return [createTextEntry(`${directory}/${createFileName(title, 'txt')}`, [title, ...paragraphs]), ...documentEntries];
}

async function listEntries(data, context) {
  const { api, names } = context;
  const caseEntries = [];
  for (const [index, caseRecord] of data.cases.entries()) {
    await yieldToEventLoop();
    caseEntries.push(...listCaseEntries(caseRecord, `${names.cases}/${index + 1}`, data, context));
  }
  const attachedFileIds = new Set(data.cases.flatMap(({ documents }) => documents.map(({ fileId }) => fileId)));
  const threadEntries = data.threads.map(({ kind, office, messages }, index) =>
    createTextEntry(
      `${names.messages}/${createNumberedFileName(index, office?.name ?? names.senders[kind], 'txt')}`,
      messages
        .filter(({ text, quoteJpy, photoKey }) => text || quoteJpy || photoKey)
        .map((message) => formatMessage(message, names)),
    ),
  );
  // Chat photos, and files that only a past filing still holds.
  const otherFileEntries = data.files
    .filter(({ id }) => !attachedFileIds.has(id))
    .map(({ id, mime }) => ({
      name: `${names.otherFiles}/${getStoredFileName({ fileId: id, mime })}`,
      readBytes: () => downloadBytes(api, `/files/${id}`),
    }));

  return [
    createTextEntry(
      createFileName(names.family, 'txt'),
      data.members.flatMap((member) => formatMember(member, context)),
    ),
    ...caseEntries,
    ...threadEntries,
    ...otherFileEntries,
    createTextEntry('data.json', [JSON.stringify(data, null, 2)]),
  ];
}

/**
 * Builds a ZIP of everything that the server holds for the account: readable text, every file, and the data as JSON.
 *
 * @param {Pick<import('../createServices.js').Services, 'api' | 'sync' | 'actions' | 'preferences' | 'environment'>} services
 * @param {{ names: ExportNames, onProgress?(progress: { doneCount: number, totalCount: number }): void }} options
 * @returns {Promise<import('../../platform/types.js').SharedFile>}
 */
export async function buildDataExport({ api, sync, actions, preferences, environment }, { names, onProgress }) {
  await sync.drainOutbox();
  const { data } = await api.get('/account/export');
  const { language } = preferences.store.getState();
  const { today } = environment.store.getState();
  const entries = await listEntries(data, {
    api,
    names,
    language,
    today,
    readDocumentBytes: actions.readDocumentBytes,
  });

  const files = [];
  for (const { name, readBytes } of entries) {
    files.push({ name, bytes: await readBytes() });
    onProgress?.({ doneCount: files.length, totalCount: entries.length });
  }
  return { fileName: `Sorotta ${today}.zip`, mime: 'application/zip', bytes: await writeZip(files) };
}
