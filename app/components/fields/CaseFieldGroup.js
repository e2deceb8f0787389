import { getFieldOptions } from '@sorotta/domain/fields/parsers/choiceParsers.js';
import { createRowId } from '@sorotta/domain/fields/rows.js';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useServices } from '../../hooks/useServices.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { SPACE } from '../../theme/tokens.js';
import { Button, IconButton } from '../Button.js';
import { FormControl } from '../FormControl.js';
import { useConfirm } from '../overlay/overlayStore.js';
import { useScrollIntoView } from '../useScrollIntoView.js';
import { GroupRow } from './GroupRow.js';
import { MemberRows } from './MemberRows.js';
import { outlineItems } from './outlineItems.js';
import { useFinding } from './useCaseField.js';
import { useRowExpansion } from './useRowExpansion.js';

/** Selects the group's structure without its values, so that typing in a cell does not re-render the group. */
function selectGroupOutline(resolvedCase, groupKey) {
  const resolvedGroup = resolvedCase.groups.get(groupKey);
  if (!resolvedGroup) {
    return undefined;
  }
  const { group, isRequired, rows } = resolvedGroup;
  return {
    group,
    isRequired,
    rows: rows.map(({ id, member, fields }) => ({
      id,
      title: member && getFullName(member),
      cells: outlineItems(fields),
    })),
    blankColumns: group.columns
      .filter((field) => !field.isVisible)
      .map((field) => ({ field, options: getFieldOptions(field, { ...resolvedCase, scopeValues: {} }) })),
  };
}

/** The case has no row until a cell has a value, so the cells of a blank row are built here. */
function createBlankRow(groupKey, id, blankColumns) {
  const keyPrefix = `${groupKey}.${id}.`;
  const blankCells = blankColumns.map(({ field, options }) => ({
    fieldKey: keyPrefix + field.key,
    field,
    options,
    keyPrefix,
    binding: { entity: 'answer' },
    rawValue: '',
    source: 'typed',
    isRequired: field.isRequired !== false,
  }));
  return {
    id,
    isBlank: true,
    cells: outlineItems(blankCells).map((cell, index) => ({ ...cell, blankCell: blankCells[index] })),
  };
}

function RepeatingRows({ form, groupKey, group, rows: storedRows, blankColumns, isRequired }) {
  const { t } = useTranslation('fields');
  const { actions, platform } = useServices();
  const confirm = useConfirm();
  const appendRowId = (rowIds) => [...rowIds, createRowId(rowIds, platform.ids.createId().slice(-8))];
  const storedRowIds = storedRows.map(({ id }) => id);
  // These rows stay on screen while they are blank, so clearing a row's last value does not remove its input.
  const [retainedRowIds, setRetainedRowIds] = useState(() =>
    isRequired && storedRows.length === 0 ? appendRowId([]) : storedRowIds,
  );
  const rows = [...new Set([...storedRowIds, ...retainedRowIds])]
    .sort()
    .map((id) => storedRows.find((row) => row.id === id) ?? createBlankRow(groupKey, id, blankColumns));
  const getExpansion = useRowExpansion(form, rows);

  async function removeRow({ id, isBlank }, number) {
    if (!isBlank) {
      const isConfirmed = await confirm({
        title: t('rows.removeTitle', { number }),
        message: t('rows.removeMessage'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      actions.setAnswers(
        form.caseId,
        Object.fromEntries(group.columns.map(({ key }) => [`${groupKey}.${id}.${key}`, ''])),
      );
    }
    setRetainedRowIds((rowIds) => rowIds.filter((rowId) => rowId !== id));
  }

  return (
    <>
      {rows.map((row, index) => {
        const number = index + 1;
        const removeButton = (
          <IconButton
            icon="trash-2"
            size={18}
            label={t('rows.remove', { number })}
            onPress={() => removeRow(row, number)}
          />
        );
        return (
          <GroupRow
            key={row.id}
            {...getExpansion(row)}
            form={form}
            title={t('rows.title', { number })}
            cells={row.cells}
            accessory={!form.isReadOnly && removeButton}
          />
        );
      })}
      {!form.isReadOnly && (
        <Button
          label={t('rows.add')}
          icon="plus"
          variant="secondary"
          isCompact
          onPress={() => setRetainedRowIds(appendRowId(rows.map(({ id }) => id)))}
        />
      )}
    </>
  );
}

/**
 * A `rows` or `members` group of a case.
 *
 * @param {{ form: import('./useCaseField.js').CaseForm, groupKey: string }} props
 * @returns {import('react').ReactNode}
 */
export function CaseFieldGroup({ form, groupKey }) {
  const localize = useLocalizedText();
  const outline = useResolvedCase(form.caseId, (resolvedCase) => selectGroupOutline(resolvedCase, groupKey));
  const finding = useFinding(form.caseId, groupKey);
  const viewRef = useScrollIntoView(groupKey === form.focusedFieldKey);
  if (!outline) {
    return null;
  }
  const { label, hint, type, newMemberValues } = outline.group;

  return (
    <View ref={viewRef} testID={`field-${groupKey}`} style={{ gap: SPACE.md }}>
      <FormControl
        label={localize(label)}
        japaneseName={label.ja}
        hint={localize(hint)}
        error={form.focusedFieldKey && finding?.severity === 'error' ? finding.remedy : undefined}
        isOptional={type === 'rows' && !outline.isRequired}
      />
      {type === 'members' ? (
        <MemberRows form={form} rows={outline.rows} newMemberValues={newMemberValues} />
      ) : (
        <RepeatingRows form={form} groupKey={groupKey} {...outline} />
      )}
    </View>
  );
}
