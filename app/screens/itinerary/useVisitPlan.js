import { describeFinding } from '@sorotta/domain/check/describeFinding.js';
import { describePlan } from '@sorotta/domain/itinerary/describePlan.js';
import { findOrigin } from '@sorotta/domain/itinerary/origin.js';
import { readPlan } from '@sorotta/domain/itinerary/planAnswers.js';
import { suggestGateway } from '@sorotta/domain/itinerary/transport.js';
import { getInviterPrefix, getInviterValue, listVisitors } from '@sorotta/domain/procedures/visit/participants.js';
import { PLAN_DAYS_RULE } from '@sorotta/domain/procedures/visit/planRules.js';
import { isWorkingOccupation } from '@sorotta/domain/procedures/visit/visitorFields.js';
import { PLAN_PROPERTY_BY_FIELD_KEY } from '@sorotta/domain/procedures/visit/visitSections.js';
import { useMemo } from 'react';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useLanguage } from '../../i18n/useLanguage.js';

/**
 * @typedef {object} VisitPlan
 * @property {import('@sorotta/domain/procedures/types.js').Procedure} procedure
 * @property {import('@sorotta/domain/itinerary/types.js').Plan | null} plan
 * @property {import('@sorotta/domain/itinerary/types.js').Origin | null} origin The inviter's present home.
 * @property {import('@sorotta/domain/itinerary/types.js').DescribedDay[]} days
 * @property {{ date: string, severity: string, code: string, title: string }[]} dayFindings
 * @property {Record<string, string | undefined>} formSettings What the visa form says, by the plan's property.
 * @property {Record<string, undefined>} suggestedAirportChanges Clears the airports that the user did not choose.
 * @property {string} inviterPrefix
 * @property {boolean} isInviterWorking
 * @property {number} visitorCount
 */

// After a move, an airport that was suggested for the old home is suggested again. One that the user chose stays.
function getSuggestedAirportChanges(plan, findAddresses) {
  const gatewayCode = suggestGateway(findOrigin(plan.postalCode, findAddresses));
  const properties = ['arrivalAirport', 'departureAirport'].filter((property) => plan[property] === gatewayCode);
  return Object.fromEntries(properties.map((property) => [property, undefined]));
}

function describeVisit(resolvedCase, { findAddresses }, language) {
  const plan = readPlan(resolvedCase.input.answers);
  const origin = findOrigin(getInviterValue(resolvedCase, 'postalCode'), findAddresses);
  return {
    procedure: resolvedCase.procedure,
    plan,
    origin,
    days: plan ? describePlan(plan, origin) : [],
    dayFindings: PLAN_DAYS_RULE.check(resolvedCase, { findAddresses }).map((finding) => ({
      ...finding,
      date: finding.parameters.date,
      title: describeFinding(finding, resolvedCase, language).title,
    })),
    formSettings: Object.fromEntries(
      Object.entries(PLAN_PROPERTY_BY_FIELD_KEY).map(([fieldKey, property]) => [
        property,
        resolvedCase.values[fieldKey],
      ]),
    ),
    suggestedAirportChanges: plan ? getSuggestedAirportChanges(plan, findAddresses) : {},
    inviterPrefix: getInviterPrefix(resolvedCase),
    isInviterWorking: isWorkingOccupation(getInviterValue(resolvedCase, 'occupation')),
    visitorCount: listVisitors(resolvedCase).length,
  };
}

/**
 * @param {string} caseId
 * @param {import('@sorotta/domain/postal/postalTable.js').PostalTable | undefined} postalTable
 * @returns {VisitPlan | undefined} Undefined without the case or the postal table.
 */
export function useVisitPlan(caseId, postalTable) {
  const resolvedCase = useResolvedCase(caseId);
  const language = useLanguage();
  return useMemo(
    () => resolvedCase && postalTable && describeVisit(resolvedCase, postalTable, language),
    [resolvedCase, postalTable, language],
  );
}
