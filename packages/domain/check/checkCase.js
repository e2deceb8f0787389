/**
 * Runs every rule of the case's procedure. Errors block sending. Warnings and notices never block.
 *
 * @param {import('../cases/types.js').ResolvedCase} resolvedCase
 * @param {import('./types.js').CheckLookups} [lookups]
 * @returns {import('./types.js').CheckResult}
 */
export function checkCase(resolvedCase, lookups = {}) {
  const results = resolvedCase.procedure.rules
    .filter((rule) => !rule.requiredLookup || lookups[rule.requiredLookup])
    .map((rule) => ({ rule, findings: rule.check(resolvedCase, lookups) }));
  const findings = results.flatMap((result) => result.findings);
  const selectSeverity = (severity) => findings.filter((finding) => finding.severity === severity);
  return {
    errors: selectSeverity('error'),
    warnings: selectSeverity('warning'),
    notices: selectSeverity('notice'),
    // A getter, because the check runs on every keystroke and only Review lists these.
    get passedRules() {
      return results
        .filter((result) => result.findings.length === 0 && (result.rule.hasInput?.(resolvedCase) ?? true))
        .map((result) => result.rule);
    },
  };
}
