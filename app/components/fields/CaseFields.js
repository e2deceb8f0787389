import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useCase } from '../../hooks/useCases.js';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { YStack } from '../Stacks.js';
import { CaseField } from './CaseField.js';
import { CaseFieldGroup } from './CaseFieldGroup.js';
import { outlineItems } from './outlineItems.js';

/**
 * The visible fields and groups among `fieldKeys`. Each saves as it changes and shows its finding from the check.
 *
 * @param {{ caseId: string, fieldKeys: string[], focusedFieldKey?: string }} props
 * @returns {import('react').ReactNode}
 */
export function CaseFields({ caseId, fieldKeys, focusedFieldKey }) {
  const { control, setValue, setFocus } = useForm();
  const isReadOnly = !useCase(caseId, isCaseEditable);
  const items = useResolvedCase(caseId, ({ fields, groups }) =>
    outlineItems(fieldKeys.flatMap((fieldKey) => fields.get(fieldKey) ?? groups.get(fieldKey) ?? [])),
  );
  const form = useMemo(
    () => ({ caseId, control, setValue, setFocus, isReadOnly, focusedFieldKey }),
    [caseId, control, setValue, setFocus, isReadOnly, focusedFieldKey],
  );

  return (
    <YStack gap="$xl">
      {items?.map(({ fieldKey, isGroup, nextFieldKey }) =>
        isGroup ? (
          <CaseFieldGroup key={fieldKey} form={form} groupKey={fieldKey} />
        ) : (
          <CaseField key={fieldKey} form={form} fieldKey={fieldKey} nextFieldKey={nextFieldKey} />
        ),
      )}
    </YStack>
  );
}
