import { isMinor } from '../../fields/sections/representativeSection.js';
import { createMemberOptions } from '../../fields/sections/sponsorSection.js';
import { findSpouse } from '../../members/kinship.js';
import { isTemporaryVisitor, livesInJapan } from '../../members/memberTraits.js';
import { INVITER_LABEL, RESIDENT_FIELDS } from './inviterSections.js';
import {
  findSeparateGuarantor,
  getGuarantorPrefix,
  getInviter,
  GUARANTORS_KEY,
  hasSeparateGuarantor,
} from './participants.js';
import { isWorkingOccupation } from './visitorFields.js';

const PAYER_OPTIONS = [
  { value: 'inviter', label: INVITER_LABEL },
  {
    value: 'separateGuarantor',
    label: {
      ja: '日本に住むほかの家族',
      en: 'Another family member in Japan',
      vi: 'Người nhà khác sống tại Nhật',
      zh: '在日本的其他家人',
      ne: 'जापानमा बस्ने परिवारको अर्को सदस्य',
    },
    hint: {
      ja: '収入のある配偶者などです。',
      en: 'Such as a spouse who earns the income.',
      vi: 'Ví dụ vợ/chồng là người có thu nhập.',
      zh: '如有收入的配偶。',
      ne: 'जस्तै आम्दानी गर्ने पति वा पत्नी।',
    },
  },
  {
    value: 'visitors',
    label: {
      ja: '申請人本人',
      en: 'The visitors themselves',
      vi: 'Người sang thăm tự trả',
      zh: '来访者本人',
      ne: 'पाहुना आफैँ',
    },
  },
];

const NO_JOB_NOTE = {
  ja: '身元保証人が無職の場合、追加の書類を求められることがあります。収入のある家族を身元保証人にすることもできます。',
  en: 'A guarantor with no job may be asked for more papers. A family member with an income can be the guarantor instead.',
  vi: 'Nếu người bảo đảm nhân thân không đi làm, có thể phải nộp thêm giấy tờ. Bạn có thể chọn một người nhà có thu nhập để thay thế.',
  zh: '担保人没有工作时，可能被要求补交材料。也可以改由有收入的家人担保。',
  ne: 'जमानीकर्ताको काम नभए थप कागजात मागिन सक्छ। आम्दानी भएको परिवारको अर्को सदस्यलाई जमानीकर्ता बनाउन पनि सकिन्छ।',
};

/** The case's own member is the inviter or a visitor, so only `family` can hold a separate guarantor. */
function listGuarantorCandidates(context) {
  const inviterId = getInviter(context)?.id;
  return context.family.filter(
    (person) =>
      person.id !== inviterId &&
      livesInJapan(person) &&
      !isTemporaryVisitor(person) &&
      !isMinor({ ...context, person }),
  );
}

const hasGuarantorCandidates = (context) => listGuarantorCandidates(context).length > 0;

function suggestGuarantorId(context) {
  const inviter = getInviter(context);
  return inviter ? findSpouse(inviter, listGuarantorCandidates(context))?.id : undefined;
}

/** Source: note 6 of DOCUMENT_LIST_URL. */
function getNoJobNote(context) {
  const occupation = context.values[`${getGuarantorPrefix(context)}occupation`];
  return context.values.visitCostPayer === 'visitors' || isWorkingOccupation(occupation) ? null : NO_JOB_NOTE;
}

/**
 * It precedes VISITORS_SECTION, which asks for each visitor's relationship to a separate guarantor.
 *
 * @type {import('../../fields/types.js').Section}
 */
export const COSTS_SECTION = {
  key: 'costs',
  icon: 'wallet',
  title: {
    ja: '費用と身元保証人',
    en: 'Costs and guarantor',
    vi: 'Chi phí và người bảo đảm',
    zh: '费用与担保人',
    ne: 'खर्च र जमानीकर्ता',
  },
  summary: { ja: '誰が負担するか', en: 'Who pays', vi: 'Ai chi trả', zh: '由谁承担', ne: 'कसले तिर्छ' },
  getNote: getNoJobNote,
  fields: [
    {
      key: 'visitCostPayer',
      type: 'choice',
      options: PAYER_OPTIONS,
      isPrinted: false,
      isCaseSpecific: true,
      getSuggestedValue: () => 'inviter',
      label: {
        ja: '渡航費用を負担する人',
        en: 'Who pays for the visit?',
        vi: 'Ai trả chi phí chuyến đi?',
        zh: '由谁承担费用？',
        ne: 'भ्रमणको खर्च कसले बेहोर्छ?',
      },
      hint: {
        ja: '日本側で負担する人が身元保証人になり、滞在費、帰国旅費、法令の遵守を保証します。',
        en: 'If someone in Japan pays, they are the guarantor. They vouch for living costs, the return fare and that the visitors obey the law.',
        vi: 'Nếu người ở Nhật chi trả, người đó là người bảo đảm nhân thân: bảo đảm chi phí lưu trú, vé về nước và việc tuân thủ pháp luật.',
        zh: '由在日人员承担时，此人即为担保人，须担保停留费用、回国旅费及来访者遵守法律。',
        ne: 'जापानमा बस्नेले खर्च बेहोरे उहाँ नै जमानीकर्ता हुनुहुन्छ, र बसाइ खर्च, फिर्ती भाडा तथा कानुन पालनाको जिम्मा लिनुहुन्छ।',
      },
    },
    {
      key: 'guarantorMemberId',
      type: 'choice',
      isPrinted: false,
      isCaseSpecific: true,
      label: {
        ja: '身元保証人になる人',
        en: 'Who is the guarantor?',
        vi: 'Ai là người bảo đảm nhân thân?',
        zh: '由谁担任担保人？',
        ne: 'जमानीकर्ता को हुनुहुन्छ?',
      },
      isVisible: (context) => hasSeparateGuarantor(context) && hasGuarantorCandidates(context),
      getOptions: (context) => createMemberOptions(listGuarantorCandidates(context)),
      getSuggestedValue: suggestGuarantorId,
    },
    {
      key: GUARANTORS_KEY,
      type: 'members',
      label: { ja: '身元保証人', en: 'Guarantor', vi: 'Người bảo đảm nhân thân', zh: '担保人', ne: 'जमानीकर्ता' },
      isVisible: hasSeparateGuarantor,
      isRequired: (context) => !hasGuarantorCandidates(context),
      selectMembers: (context) => [findSeparateGuarantor(context)].filter(Boolean),
      columns: RESIDENT_FIELDS,
    },
  ],
};
