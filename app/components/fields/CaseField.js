import { memo } from 'react';
import { useActions } from '../../hooks/useActions.js';
import { useResolvedField } from '../../hooks/useResolvedCase.js';
import { Banner } from '../Banner.js';
import { AddressLookup } from './AddressLookup.js';
import { AddSponsorButton } from './AddSponsorButton.js';
import { FieldInput } from './FieldInput.js';
import { toControlName, useCaseField } from './useCaseField.js';

function CaseAddressLookup({ caseId, addressFieldKey, postalCode }) {
  const actions = useActions();
  const addressField = useResolvedField(caseId, addressFieldKey);
  if (!addressField) {
    return null;
  }
  return (
    <AddressLookup
      postalCode={postalCode}
      address={addressField.rawValue}
      onChangeAddress={(address) => actions.setFieldValue(caseId, addressField, address)}
    />
  );
}

/**
 * One question of a case. The return key moves to `nextFieldKey`.
 *
 * @type {import('react').ComponentType<{ form: import('./useCaseField.js').CaseForm, fieldKey: string,
 *   nextFieldKey?: string, blankCell?: import('@sorotta/domain/fields/types.js').ResolvedField }>}
 */
export const CaseField = memo(function CaseField({ form, fieldKey, nextFieldKey, blankCell }) {
  const { resolvedField, isEdited, finding, inputProps } = useCaseField(form, fieldKey, blankCell);
  if (!resolvedField) {
    return null;
  }
  const { field, keyPrefix, options, source, isRequired } = resolvedField;

  return (
    <FieldInput
      {...inputProps}
      testID={`field-${fieldKey}`}
      field={field}
      options={options}
      source={isEdited || form.isReadOnly ? 'typed' : source}
      error={finding?.severity === 'error' ? finding.remedy : undefined}
      isRequired={isRequired}
      isDisabled={form.isReadOnly}
      autoFocus={fieldKey === form.focusedFieldKey}
      onNext={nextFieldKey && (() => form.setFocus(toControlName(nextFieldKey)))}
    >
      {finding?.severity === 'warning' && (
        <Banner tone="warning" title={finding.title} message={`${finding.reason}\n${finding.remedy}`} />
      )}
      {isEdited && field.addressKey && (
        <CaseAddressLookup
          caseId={form.caseId}
          addressFieldKey={keyPrefix + field.addressKey}
          postalCode={inputProps.value}
        />
      )}
      {fieldKey === 'sponsorMemberId' && !form.isReadOnly && (
        <AddSponsorButton caseId={form.caseId} field={field} options={options} onSelect={inputProps.onChange} />
      )}
    </FieldInput>
  );
});
