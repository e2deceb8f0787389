import { buildCaseInput } from '@sorotta/domain/cases/buildCaseInput.js';
import { getCaseProgress } from '@sorotta/domain/check/getCaseProgress.js';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { isReadFromSnapshot } from '@sorotta/domain/sync/caseRules.js';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * Each getter returns undefined when the case does not exist.
 *
 * @typedef {object} CaseViews
 * @property {(caseId: string) => import('@sorotta/domain/cases/types.js').ResolvedCase | undefined} getResolvedCase
 * @property {(caseId: string) => import('@sorotta/domain/check/types.js').CheckResult | undefined} getCheckResult
 * @property {(caseId: string) => ReturnType<typeof getCaseProgress> | undefined} getProgress
 * @property {(listener: () => void) => () => void} subscribe
 */

// Returns a function that runs `compute` again only when the inputs of a case differ from its last ones.
function memoizeByCase(compute) {
  const cache = new Map();
  function getValue(caseId, inputs) {
    if (!shallow(cache.get(caseId)?.inputs, inputs)) {
      cache.set(caseId, { inputs, value: compute(inputs) });
    }
    return cache.get(caseId).value;
  }
  return { getValue, clear: () => cache.clear() };
}

function resolveInputs({ snapshot, ...inputs }) {
  return resolveCase(snapshot ? { ...snapshot, language: inputs.language } : buildCaseInput(inputs));
}

/**
 * Resolves and checks each case at most once per change, however many components read it.
 *
 * @param {Pick<import('../createServices.js').Services, 'accountStore' | 'preferences' | 'environment'>} dependencies
 * @returns {CaseViews}
 */
export function createCaseViews({ accountStore, preferences, environment }) {
  const resolvedCases = memoizeByCase(resolveInputs);
  const checkResults = memoizeByCase(({ resolvedCase }) => checkCase(resolvedCase, {}));
  const progresses = memoizeByCase(({ resolvedCase, checkResult }) => getCaseProgress(resolvedCase, checkResult));

  accountStore.subscribe(({ accountId }) => {
    if (!accountId) {
      [resolvedCases, checkResults, progresses].forEach((cache) => cache.clear());
    }
  });

  function getResolvedCase(caseId) {
    const { records, members, cases } = accountStore.getState();
    const caseRecord = records.cases[caseId];
    if (!caseRecord) {
      return undefined;
    }
    const { language } = preferences.store.getState();
    if (isReadFromSnapshot(caseRecord, members)) {
      return resolvedCases.getValue(caseId, { snapshot: caseRecord.snapshot, language });
    }
    const { today } = environment.store.getState();
    return resolvedCases.getValue(caseId, { caseRecord, members, cases, today, language });
  }

  function getCheckResult(caseId) {
    const resolvedCase = getResolvedCase(caseId);
    return resolvedCase && checkResults.getValue(caseId, { resolvedCase });
  }

  function getProgress(caseId) {
    const resolvedCase = getResolvedCase(caseId);
    return resolvedCase && progresses.getValue(caseId, { resolvedCase, checkResult: getCheckResult(caseId) });
  }

  function subscribe(listener) {
    const stores = [accountStore, preferences.store, environment.store];
    const unsubscribeFunctions = stores.map((store) => store.subscribe(listener));
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  return { getResolvedCase, getCheckResult, getProgress, subscribe };
}
