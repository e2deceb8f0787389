import { useState } from 'react';
import { useServices } from '../../hooks/useServices.js';

// A longer group starts collapsed, because mounting every row's inputs is slow and hides the rows that need work.
const MAX_EXPANDED_ROW_COUNT = 3;

/**
 * @typedef {{ id: string, cells: { fieldKey: string }[] }} RowOutline
 * @typedef {{ fieldKeys: string[], isExpanded: boolean, onToggle?: () => void }} RowExpansion
 */

/** In a long group, lists every row except the one with the focused field, or else the first with an error. */
function listCollapsedIds(rows, focusedFieldKey, { errors }) {
  if (rows.length <= MAX_EXPANDED_ROW_COUNT) {
    return [];
  }
  const findRow = (fieldKeys) => rows.find(({ cells }) => cells.some(({ fieldKey }) => fieldKeys.includes(fieldKey)));
  const expandedRow = findRow([focusedFieldKey]) ?? findRow(errors.map(({ fieldKey }) => fieldKey));
  return rows.filter((row) => row !== expandedRow).map(({ id }) => id);
}

/**
 * Tracks which of a group's rows are collapsed. A row that is added later starts expanded.
 *
 * @param {import('./useCaseField.js').CaseForm} form
 * @param {RowOutline[]} rows
 * @returns {(row: RowOutline) => RowExpansion} Returns the props of a row's `GroupRow`.
 */
export function useRowExpansion({ caseId, focusedFieldKey }, rows) {
  const { caseViews } = useServices();
  const [collapsedIds, setCollapsedIds] = useState(() =>
    listCollapsedIds(rows, focusedFieldKey, caseViews.getCheckResult(caseId)),
  );
  const isCollapsible = rows.length > MAX_EXPANDED_ROW_COUNT;
  const toggleRow = (rowId) =>
    setCollapsedIds((ids) => (ids.includes(rowId) ? ids.filter((id) => id !== rowId) : [...ids, rowId]));

  return ({ id, cells }) => ({
    fieldKeys: cells.map(({ fieldKey }) => fieldKey),
    isExpanded: !isCollapsible || !collapsedIds.includes(id),
    onToggle: isCollapsible ? () => toggleRow(id) : undefined,
  });
}
