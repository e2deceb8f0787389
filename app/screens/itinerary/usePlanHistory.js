import { getPlanChanges } from '@sorotta/domain/itinerary/planAnswers.js';
import { PLAN_PROPERTY_BY_FIELD_KEY } from '@sorotta/domain/procedures/visit/visitSections.js';
import { useState } from 'react';
import { useServices } from '../../hooks/useServices.js';

// A visa form answer that the user never typed follows the plan by itself.
function getFormChanges(answers, plan) {
  return Object.fromEntries(
    Object.entries(PLAN_PROPERTY_BY_FIELD_KEY)
      .map(([fieldKey, property]) => [fieldKey, String(plan[property])])
      .filter(([fieldKey, value]) => fieldKey in answers && answers[fieldKey] !== value),
  );
}

/**
 * @typedef {object} PlanHistory
 * @property {(plan: import('@sorotta/domain/itinerary/types.js').Plan) => void} savePlan
 * @property {(plan: import('@sorotta/domain/itinerary/types.js').Plan) => void} savePlanAndForm Also copies the plan's
 *   dates and airport to the visa form.
 * @property {() => void} undoChange
 * @property {boolean} canUndo
 */

/**
 * Saves plans into a case's answers. Undo restores only the answers that a save changed, so it keeps what another
 * device has edited since.
 *
 * @param {string} caseId
 * @returns {PlanHistory}
 */
export function usePlanHistory(caseId) {
  const { actions, caseViews } = useServices();
  const [undoStack, setUndoStack] = useState([]);
  const getAnswers = () => caseViews.getResolvedCase(caseId).input.answers;

  function saveChanges(changes) {
    const answers = getAnswers();
    const previousEntries = Object.keys(changes).map((key) => [key, answers[key] ?? '']);
    if (previousEntries.length > 0) {
      actions.setAnswers(caseId, changes);
      setUndoStack([...undoStack, Object.fromEntries(previousEntries)]);
    }
  }

  return {
    savePlan: (plan) => saveChanges(getPlanChanges(getAnswers(), plan)),
    savePlanAndForm: (plan) =>
      saveChanges({ ...getPlanChanges(getAnswers(), plan), ...getFormChanges(getAnswers(), plan) }),
    undoChange() {
      actions.setAnswers(caseId, undoStack.at(-1));
      setUndoStack(undoStack.slice(0, -1));
    },
    canUndo: undoStack.length > 0,
  };
}
