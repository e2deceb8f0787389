import { useNavigation } from '@react-navigation/native';
import { getDisplayValue } from '@sorotta/domain/fields/formatValue.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useServices } from '../../hooks/useServices.js';
import { useLayout } from '../../theme/useLayout.js';
import { Button, IconButton } from '../Button.js';
import { Chip } from '../Chip.js';
import { YStack } from '../Stacks.js';
import { Text } from '../Text.js';
import { GroupRow, hasSummaryValue } from './GroupRow.js';
import { useRowExpansion } from './useRowExpansion.js';

/** A blank card number stays open: it is optional only until the status is known, and the form has a column for it. */
function isSkippable({ field, isRequired, binding }) {
  return !isRequired && binding.entity === 'member' && field.key !== 'cardNumber';
}

/** Lists the cells that need no input: valid values, and optional Member properties that are blank. */
function listCompleteKeys(caseViews, { caseId, focusedFieldKey }, cells) {
  const { fields } = caseViews.getResolvedCase(caseId);
  const { errors, warnings } = caseViews.getCheckResult(caseId);
  const openKeys = new Set([focusedFieldKey, ...[...errors, ...warnings].map(({ fieldKey }) => fieldKey)]);
  return cells
    .flatMap(({ fieldKey }) => fields.get(fieldKey) ?? [])
    .filter((cell) => cell.value !== undefined || isSkippable(cell))
    .map(({ fieldKey }) => fieldKey)
    .filter((fieldKey) => !openKeys.has(fieldKey));
}

function SummaryLine({ label, text }) {
  const { isLargeText } = useLayout();
  return (
    <YStack flexDirection={isLargeText ? 'column' : 'row'} columnGap="$md">
      <Text variant="secondary" flex={isLargeText ? undefined : 1}>
        {label}
      </Text>
      <Text variant="label" style={!isLargeText && { maxWidth: '60%', textAlign: 'right' }}>
        {text}
      </Text>
    </YStack>
  );
}

function ValueSummary({ caseId, fieldKeys }) {
  const { t } = useTranslation('fields');
  const entries = useResolvedCase(caseId, ({ fields, language }) =>
    fieldKeys
      .map((fieldKey) => fields.get(fieldKey))
      .filter(hasSummaryValue)
      .map((cell) => ({
        label: cell.field.label[language],
        text: getDisplayValue(cell, language),
        isPrefilled: cell.source !== 'typed',
      })),
  );
  if (!entries?.length) {
    return null;
  }
  return (
    <YStack gap="$sm">
      {entries.map(({ label, text }) => (
        <SummaryLine key={label} label={label} text={text} />
      ))}
      {entries.some(({ isPrefilled }) => isPrefilled) && <Chip tone="info" icon="users" label={t('rows.prefilled')} />}
    </YStack>
  );
}

function MemberRow({ form, title, cells, ...expansion }) {
  const { t } = useTranslation('family');
  const { caseViews } = useServices();
  // Read once, so that an input does not turn into summary text while the user types in it.
  const [summarizedKeys, setSummarizedKeys] = useState(() => listCompleteKeys(caseViews, form, cells));
  const inputCells = cells
    .filter(({ fieldKey }) => !summarizedKeys.includes(fieldKey))
    .map((cell) => (summarizedKeys.includes(cell.nextFieldKey) ? { fieldKey: cell.fieldKey } : cell));
  const editButton = (
    <IconButton
      icon="pencil"
      size={18}
      label={t('editMember', { name: title })}
      onPress={() => setSummarizedKeys([])}
    />
  );

  return (
    <GroupRow
      {...expansion}
      form={form}
      title={title}
      cells={inputCells}
      accessory={!form.isReadOnly && summarizedKeys.length > 0 && editButton}
    >
      <ValueSummary caseId={form.caseId} fieldKeys={summarizedKeys} />
    </GroupRow>
  );
}

/**
 * One row per person. Known values are summarised, and only the open questions get inputs.
 *
 * @param {{ form: import('./useCaseField.js').CaseForm, newMemberValues?: Record<string, string>,
 *   rows: { id: string, title: string, cells: { fieldKey: string, nextFieldKey?: string }[] }[] }} props
 * @returns {import('react').ReactNode}
 */
export function MemberRows({ form, rows, newMemberValues }) {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const getExpansion = useRowExpansion(form, rows);
  return (
    <>
      {rows.map((row) => (
        <MemberRow key={row.id} {...getExpansion(row)} form={form} title={row.title} cells={row.cells} />
      ))}
      {!form.isReadOnly && (
        <Button
          label={t('addMember')}
          icon="user-plus"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('MemberEdit', { initialValues: newMemberValues })}
        />
      )}
    </>
  );
}
