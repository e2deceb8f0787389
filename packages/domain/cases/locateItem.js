import { getFullName } from '../members/memberNames.js';

/**
 * Returns the name of a field or document, and where it is: its section or document, then its person.
 *
 * @param {{ fieldKey?: string, docCode?: string }} target
 * @param {import('./types.js').ResolvedCase} resolvedCase
 * @param {import('../text/localizedText.js').Language} language
 * @returns {{ name: import('../text/localizedText.js').LocalizedText | '', location: string }}
 */
export function locateItem({ fieldKey, docCode }, { fields, groups, documentSlots, procedure, family }, language) {
  const item = fields.get(fieldKey) ?? groups.get(fieldKey);
  const slot = documentSlots.find((candidate) => candidate.docCode === (docCode ?? item?.docCode));
  const section = procedure.sections.find(({ key }) => key === item?.sectionKey);
  const member = family.find(({ id }) => id === (item ?? slot)?.memberId);
  const container = item ? (slot?.name ?? section.title) : null;
  return {
    name: item ? (item.field ?? item.group).label : (slot?.name ?? ''),
    location: [container?.[language], member && getFullName(member)].filter(Boolean).join(' · '),
  };
}
