import { getDisplayValue } from '@sorotta/domain/fields/formatValue.js';
import { normalizeValue } from '@sorotta/domain/fields/normalizeValue.js';
import { findPlanField } from '@sorotta/domain/itinerary/planFields.js';
import { MEMBER_FIELDS } from '@sorotta/domain/members/memberFields.js';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { findCaseOfDocument } from '@sorotta/domain/sync/records.js';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useServices } from '../../hooks/useServices.js';
import { useToday } from '../../hooks/useToday.js';
import { useLanguage } from '../../i18n/useLanguage.js';

function findCaseId(records, { caseId, entity, entityId }) {
  return entity === 'document' ? findCaseOfDocument(records, entityId)?.id : (caseId ?? entityId);
}

function findField(resolvedCase, { entity, key }) {
  if (entity === 'member') {
    return MEMBER_FIELDS[key];
  }
  const resolvedField = [...(resolvedCase?.fields.values() ?? [])].find(
    ({ fieldKey, binding }) => binding.entity === entity && (binding.property ?? fieldKey) === key,
  );
  return resolvedField
    ? { ...resolvedField.field, options: resolvedField.options, getOptions: undefined }
    : findPlanField(key ?? '');
}

/**
 * Describes a mutation in the user's words: what it changes, and for whom.
 *
 * @param {import('@sorotta/domain/sync/types.js').Mutation} mutation
 * @returns {{ title: string, japaneseName?: string, subject: string, formatValue(rawValue: string): string }}
 */
export function useMutationDescription(mutation) {
  const { t } = useTranslation('sync');
  const language = useLanguage();
  const today = useToday();
  const records = useStore(useServices().accountStore, (state) => state.records);
  const resolvedCase = useResolvedCase(findCaseId(records, mutation));

  const field = findField(resolvedCase, mutation);
  const slot = resolvedCase?.documentSlots.find(({ docCode }) => docCode === mutation.document?.docCode);
  const label = field?.label ?? slot?.name;
  const member = resolvedCase?.applicant ?? records.members[mutation.memberId ?? mutation.entityId] ?? mutation.values;

  function formatValue(rawValue) {
    const value = field && normalizeValue(field, rawValue, { today }).value;
    return getDisplayValue({ field, options: field?.options, rawValue, value }, language) || t('emptyValue');
  }

  return {
    title: label?.[language] ?? t(`changes.${mutation.type}`),
    japaneseName: label?.ja,
    subject: [member && getFullName(member), resolvedCase?.procedure.title[language]].filter(Boolean).join(' · '),
    formatValue,
  };
}
