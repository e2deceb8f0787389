import { readdirSync } from 'node:fs';
import path from 'node:path';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { loadCaseFile } from '../../scripts/support/loadCaseFile.js';

const SCENARIO_DIRECTORY = path.join(import.meta.dirname, '../scenarios');

export const SCENARIO_NAMES = readdirSync(SCENARIO_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => path.basename(fileName, '.json'));

export function loadScenario(scenarioName) {
  return loadCaseFile(path.join(SCENARIO_DIRECTORY, `${scenarioName}.json`));
}

/** Returns a copy of `caseInput`. `applicant`, `sponsor` and `answers` are merged, and `documentChanges` is by docCode. */
export function changeCase(caseInput, { applicant, sponsor, answers, documentChanges = {}, ...replacements }) {
  return {
    ...caseInput,
    applicant: { ...caseInput.applicant, ...applicant },
    sponsor: caseInput.sponsor && { ...caseInput.sponsor, ...sponsor },
    answers: { ...caseInput.answers, ...answers },
    documents: caseInput.documents.map((document) => ({ ...document, ...documentChanges[document.docCode] })),
    ...replacements,
  };
}

export async function resolveScenario(scenarioName, changes = {}) {
  return resolveCase(changeCase((await loadScenario(scenarioName)).caseInput, changes));
}

export function removeDocument(caseInput, docCode) {
  return { ...caseInput, documents: caseInput.documents.filter((document) => document.docCode !== docCode) };
}

/** Returns a copy of `caseInput` with `rawValue` stored wherever the resolved field is bound. */
export function setFieldValue(caseInput, { fieldKey, docCode, binding }, rawValue) {
  if (binding.entity === 'answer') return changeCase(caseInput, { answers: { [fieldKey]: rawValue } });
  if (binding.entity === 'document')
    return changeCase(caseInput, { documentChanges: { [docCode]: { [binding.property]: rawValue } } });
  if (binding.entity === 'case') {
    const family = [caseInput.sponsor, ...caseInput.relatives].filter(Boolean);
    return {
      ...caseInput,
      sponsor: family.find(({ id }) => id === rawValue) ?? null,
      relatives: family.filter(({ id }) => id !== rawValue),
    };
  }
  const changeMember = (member) =>
    member?.id === binding.memberId ? { ...member, [binding.property]: rawValue } : member;
  return {
    ...caseInput,
    applicant: changeMember(caseInput.applicant),
    sponsor: changeMember(caseInput.sponsor),
    relatives: caseInput.relatives.map(changeMember),
  };
}

/** Returns the case's findings as strings of the form "severity code target". */
export function listFindings(caseInput, lookups) {
  const { errors, warnings, notices } = checkCase(resolveCase(caseInput), lookups);
  return [...errors, ...warnings, ...notices].map(
    ({ severity, code, fieldKey, docCode }) => `${severity} ${code} ${fieldKey ?? docCode}`,
  );
}

export function toCaseRecord(caseInput, state = 'draft') {
  const { procedureCode, applicant, sponsor, answers, documents } = caseInput;
  return {
    id: procedureCode,
    procedureCode,
    memberId: applicant.id,
    sponsorMemberId: sponsor?.id ?? null,
    state,
    answers,
    documents,
  };
}
