import { isGuidelineRevised, REVISED_GUIDELINE_DATE } from './conditions.js';

/**
 * @typedef {import('./conditions.js').ConditionResult & { period: 'any' | 'beforeRevision' | 'fromRevision' }} ScreenedResult
 * @typedef {{ code: string, title: import('../../text/localizedText.js').LocalizedText, results: ScreenedResult[] }}
 *   ScreenedCondition
 */

function listResults({ assess }, resolvedCase) {
  const { today } = resolvedCase;
  const presentResult = assess(resolvedCase, today);
  if (isGuidelineRevised(today)) return presentResult ? [{ ...presentResult, period: 'any' }] : [];

  const revisedResult = assess(resolvedCase, REVISED_GUIDELINE_DATE);
  if (!revisedResult) return [];
  if (!presentResult) return [{ ...revisedResult, period: 'fromRevision' }];
  if (presentResult.requirement.en === revisedResult.requirement.en) return [{ ...presentResult, period: 'any' }];

  // A requirement that is replaced before it would be met has no date.
  const metOn = presentResult.metOn < REVISED_GUIDELINE_DATE ? presentResult.metOn : undefined;
  return [
    { ...presentResult, metOn, period: 'beforeRevision' },
    { ...revisedResult, period: 'fromRevision' },
  ];
}

/**
 * Compares the answers with each published condition as of today, and also as of REVISED_GUIDELINE_DATE where the
 * requirement changes then. It draws no overall conclusion.
 *
 * @param {import('../../cases/types.js').ResolvedCase} resolvedCase Its procedure has a `screener`.
 * @returns {ScreenedCondition[]}
 */
export function screenConditions(resolvedCase) {
  return resolvedCase.procedure.screener.conditions
    .map((condition) => ({
      code: condition.code,
      title: condition.title,
      results: listResults(condition, resolvedCase),
    }))
    .filter(({ results }) => results.length > 0);
}
