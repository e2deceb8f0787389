import { describeFinding, describeValueError } from '@sorotta/domain/check/describeFinding.js';
import { MAX_ANSWER_LENGTH } from '@sorotta/domain/limits.js';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useCheckResult, useResolvedField } from '../../hooks/useResolvedCase.js';
import { useServices } from '../../hooks/useServices.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { createValueSchema } from './createValueSchema.js';
import { formatInputValue } from './formatInputValue.js';

const TYPING_IDLE_TIMEOUT_MS = 1500;

/**
 * @typedef {Pick<import('react-hook-form').UseFormReturn, 'control' | 'setValue' | 'setFocus'>
 *   & { caseId: string, isReadOnly: boolean, focusedFieldKey?: string }} CaseForm
 */

/**
 * @param {string} fieldKey
 * @returns {string} A flat name for react-hook-form, which reads a full stop as nesting.
 */
export function toControlName(fieldKey) {
  return fieldKey.replace(/\W/g, '_');
}

/**
 * @param {string} caseId
 * @param {string} fieldKey
 * @returns {(ReturnType<typeof describeFinding> & { severity: string }) | undefined} The most serious finding.
 */
export function useFinding(caseId, fieldKey) {
  const { caseViews } = useServices();
  return useCheckResult(caseId, ({ errors, warnings }) => {
    const finding = [...errors, ...warnings].find((candidate) => candidate.fieldKey === fieldKey);
    return finding && { severity: finding.severity, ...describeFinding(finding, caseViews.getResolvedCase(caseId)) };
  });
}

function useIsIdle(text, isEnabled) {
  const [idleText, setIdleText] = useState(null);
  useEffect(() => {
    const timeoutId = isEnabled ? setTimeout(() => setIdleText(text), TYPING_IDLE_TIMEOUT_MS) : undefined;
    return () => clearTimeout(timeoutId);
  }, [text, isEnabled]);
  return idleText === text;
}

/**
 * Binds one input to a case. Every keystroke is saved as typed, and blur saves the normalised value. From the first
 * keystroke until blur, the input shows the form's text and ignores the store, so a sync cannot rewrite it.
 *
 * @param {CaseForm} form
 * @param {string} fieldKey
 * @param {import('@sorotta/domain/fields/types.js').ResolvedField} [blankCell] Used while a new row has no value.
 * @returns {{ resolvedField?: import('@sorotta/domain/fields/types.js').ResolvedField, isEdited: boolean,
 *   finding?: ReturnType<typeof describeFinding> & { severity: string },
 *   inputProps: Pick<import('./FieldInput.js').FieldInputProps, 'value' | 'inputRef' | 'onChange' | 'onBlur'> }}
 */
export function useCaseField({ caseId, control, setValue, isReadOnly, focusedFieldKey }, fieldKey, blankCell) {
  const { actions, caseViews } = useServices();
  const language = useLanguage();
  const resolvedField = useResolvedField(caseId, fieldKey) ?? blankCell;
  const finding = useFinding(caseId, fieldKey);
  const { field, value, rawValue = '', options } = resolvedField ?? {};
  const storedText = value === undefined ? rawValue : formatInputValue(field, value, language);
  const name = toControlName(fieldKey);
  const { field: controller, fieldState } = useController({ control, name, defaultValue: storedText });
  const [isTyping, setIsTyping] = useState(false);
  const [isEdited, setIsEdited] = useState(false);
  const isDate = field?.type === 'date' || field?.type === 'yearMonth';
  const isIdle = useIsIdle(controller.value, isTyping && !isDate);
  const isOversized = controller.value.length > MAX_ANSWER_LENGTH;

  useEffect(() => {
    if (!isTyping && controller.value !== storedText) {
      setValue(name, storedText);
    }
  }, [isTyping, controller.value, storedText, name, setValue]);

  function changeText(text) {
    setIsEdited(true);
    setIsTyping(!options);
    controller.onChange(text);
    if (text.length <= MAX_ANSWER_LENGTH) {
      actions.setFieldValue(caseId, resolvedField, text);
    }
  }

  function finishTyping() {
    controller.onBlur();
    if (isTyping && !isOversized && !isReadOnly) {
      const { data: normalizedText = controller.value } = createValueSchema(
        field,
        caseViews.getResolvedCase(caseId),
      ).safeParse(controller.value);
      actions.setFieldValue(caseId, resolvedField, normalizedText);
      setIsTyping(false);
    }
  }

  function getVisibleFinding() {
    if (isOversized) {
      return { severity: 'error', remedy: describeValueError(field, 'text_too_long', language) };
    }
    // A form that was opened at a finding marks every blank answer, not only the focused one.
    const isVisited = rawValue !== '' || isEdited || fieldState.isTouched || Boolean(focusedFieldKey);
    return isVisited && !isReadOnly && (!isTyping || isIdle) ? finding : undefined;
  }

  return {
    resolvedField,
    isEdited,
    finding: getVisibleFinding(),
    inputProps: { value: controller.value, inputRef: controller.ref, onChange: changeText, onBlur: finishTyping },
  };
}
