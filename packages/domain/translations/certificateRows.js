import { inferKinship } from '../members/kinship.js';
import { getRomanAndKanjiName } from '../members/memberNames.js';
import { capitalizeText } from '../text/capitalizeText.js';
import { interpolateText } from '../text/localizedText.js';
import { CERTIFICATE_ITEMS, CERTIFICATE_ROLES } from './certificateItems.js';
import { CERTIFICATE_LAYOUTS } from './certificateLayouts.js';
import { findRoleMember } from './findRoleMember.js';
import { translateTerms } from './translateTerms.js';

/** @typedef {import('../cases/types.js').CaseContext} CaseContext */

const OPTIONAL_ROLES = ['father', 'secondRelative'];
const LOCATION_ITEM_KEYS = [
  'issuer',
  'registrationPlace',
  'marriagePlace',
  'hospital',
  'birthplace',
  'origin',
  'residence',
];

const UNTRANSLATED_LOCATION_HINT = {
  ja: '入力したとおりに印字されます。「市役所」「州」などは日本語で、名前はローマ字でもかまいません。',
  en: 'Printed as typed. Write words such as city office (市役所) in Japanese. Names can stay in Roman letters.',
  vi: 'Được in đúng như bạn nhập. Hãy viết các từ như tòa thị chính (市役所) bằng tiếng Nhật. Tên riêng có thể để chữ Latinh.',
  zh: '将按原样打印。“市政府（市役所）”等词请用日文填写，专有名称可用拉丁字母。',
  ne: 'लेखेकै रूपमा छापिन्छ। नगर कार्यालय (市役所) जस्ता शब्द जापानीमा लेख्नुहोस्। नाम रोमन अक्षरमै राखे हुन्छ।',
};
const ROLE_ITEM_LABEL = {
  ja: '{role}の{item}',
  en: '{role}: {item}',
  vi: '{role}: {item}',
  zh: '{role}：{item}',
  ne: '{role}: {item}',
};
const SOURCE_CAPTION_HINT = {
  ja: '原本の「{caption}」',
  en: 'Look for “{caption}”',
  vi: 'Mục “{caption}”',
  zh: '原件上的“{caption}”',
  ne: 'सक्कलमा “{caption}”',
};

const MEMBER_ITEM_GETTERS = {
  name: getRomanAndKanjiName,
  sex: (member) => member.sex,
  birthDate: (member) => member.birthDate,
  birthYear: (member) => member.birthDate?.slice(0, 4),
  nationality: (member) => member.nationality,
  kinship: (member, context) => inferKinship(findRoleMember('subject', context), member),
};

const REGISTRATION_KEY_SUFFIXES = {
  issuer: 'ForeignOffice',
  registrationPlace: 'ForeignOffice',
  registrationDate: 'ForeignDate',
};

/**
 * @param {CaseContext} context Of a question about a document.
 * @returns {import('./certificateLayouts.js').CertificateLayout | undefined} Undefined until its questions are answered.
 */
export function findLayout({ scopeValues: { certificateType, certificateCountry } }) {
  const layouts = CERTIFICATE_LAYOUTS[certificateType];
  return certificateType === 'other' ? layouts.standard : layouts?.[certificateCountry];
}

/** Every certificate says who issued it and when. A free-form one says nothing without its statement. */
function isEssentialItem(layout, itemKey) {
  if (itemKey === 'statement') return layout === CERTIFICATE_LAYOUTS.other.standard;
  const dateKey = layout.parts.some(({ items }) => 'issueDate' in items) ? 'issueDate' : 'registrationDate';
  return [dateKey, 'issuer', 'registrationPlace'].includes(itemKey);
}

/** The form's answers about a marriage or birth registered abroad describe the applicant's own certificate. */
function suggestFromRegistration(itemKey, { template, values, scopeValues: { certificateType } }) {
  const keySuffix = REGISTRATION_KEY_SUFFIXES[itemKey];
  return keySuffix && template.owner === 'applicant' ? values[certificateType + keySuffix] : undefined;
}

function getLocationProperties(countryCode) {
  return countryCode === 'standard'
    ? { hint: UNTRANSLATED_LOCATION_HINT }
    : { getPrintedText: (value) => translateTerms(value, countryCode) };
}

function getCertificateRowProperties(layout, itemKey) {
  return {
    isRequired: isEssentialItem(layout, itemKey),
    getSuggestedValue: (context) => layout[itemKey] ?? suggestFromRegistration(itemKey, context),
  };
}

function getPersonRowProperties(role, itemKey) {
  const isOptionalRole = OPTIONAL_ROLES.includes(role);
  return {
    label: interpolateText(ROLE_ITEM_LABEL, { role: CERTIFICATE_ROLES[role], item: CERTIFICATE_ITEMS[itemKey].label }),
    isRequired: itemKey === 'name' && !isOptionalRole,
    // Clearing the name of a person whom the original omits removes all their rows.
    isVisible: ({ scopeValues }) => !isOptionalRole || itemKey === 'name' || `${role}Name` in scopeValues,
    getSuggestedValue(context) {
      const getItem = MEMBER_ITEM_GETTERS[itemKey];
      const member = getItem && findRoleMember(role, context);
      return member && getItem(member, context);
    },
  };
}

function createRowFields(layout, countryCode) {
  return layout.parts.flatMap(({ role, items }) =>
    Object.entries(items).map(([itemKey, caption]) => ({
      key: `${role ?? 'certificate'}${capitalizeText(itemKey)}`,
      type: 'text',
      screen: 'translation',
      certificateRow: { role, itemKey },
      hint: caption ? interpolateText(SOURCE_CAPTION_HINT, { caption }) : undefined,
      ...CERTIFICATE_ITEMS[itemKey],
      ...(LOCATION_ITEM_KEYS.includes(itemKey) && getLocationProperties(countryCode)),
      ...(role ? getPersonRowProperties(role, itemKey) : getCertificateRowProperties(layout, itemKey)),
    })),
  );
}

const rowFieldsByLayout = new Map();

/**
 * @param {CaseContext} context Of a question about a document.
 * @returns {import('../fields/types.js').Field[]} One field per row of the chosen layout.
 */
export function listRowFields(context) {
  const layout = findLayout(context);
  if (layout && !rowFieldsByLayout.has(layout)) {
    rowFieldsByLayout.set(layout, createRowFields(layout, context.scopeValues.certificateCountry ?? 'standard'));
  }
  return rowFieldsByLayout.get(layout) ?? [];
}
