import { describeFinding } from '@sorotta/domain/check/describeFinding.js';

/** @typedef {import('@sorotta/domain/check/types.js').Finding & ReturnType<typeof describeFinding>} DescribedFinding */

/**
 * Groups the findings that would repeat the same explanation. Groups are in the order of their first finding.
 *
 * @param {import('@sorotta/domain/check/types.js').Finding[]} findings
 * @param {import('@sorotta/domain/cases/types.js').ResolvedCase} resolvedCase
 * @returns {DescribedFinding[][]}
 */
export function groupFindings(findings, resolvedCase) {
  const groups = new Map();
  for (const finding of findings) {
    const description = describeFinding(finding, resolvedCase);
    const groupKey = [finding.severity, finding.code, description.reason, description.remedy].join('\n');
    groups.set(groupKey, [...(groups.get(groupKey) ?? []), { ...finding, ...description }]);
  }
  return [...groups.values()];
}
