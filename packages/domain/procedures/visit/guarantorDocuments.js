import { isJapanese } from '../../members/memberTraits.js';
import { GUARANTEE_LETTER_HINT } from '../sharedTexts.js';
import {
  INVITER_CARD_COPY,
  INVITER_GUARANTEE_LETTER,
  INVITER_INCOME_PROOF,
  INVITER_PASSPORT_COPY,
  INVITER_RESIDENT_RECORD,
} from './inviterDocuments.js';
import { findSeparateGuarantor, hasSeparateGuarantor } from './participants.js';
import { SEPARATE_GUARANTOR_SIGNATURE } from './signatures.js';

const FOR_SEPARATE_GUARANTOR = {
  isVisible: hasSeparateGuarantor,
  conditionText: {
    ja: '日本に住むほかの家族が費用を負担する場合',
    en: 'When another family member in Japan pays',
    vi: 'Khi người nhà khác sống tại Nhật trả chi phí',
    zh: '由在日本的其他家人承担费用时',
    ne: 'जापानमा बस्ने परिवारको अर्को सदस्यले खर्च बेहोर्दा',
  },
};

const FOR_FOREIGN_GUARANTOR = {
  preparedBy: 'guarantor',
  isVisible: (context) => hasSeparateGuarantor(context) && !isJapanese(findSeparateGuarantor(context)),
  conditionText: {
    ja: '招へい人以外の身元保証人が外国籍の場合',
    en: 'When a guarantor other than the host is not Japanese',
    vi: 'Khi người bảo đảm nhân thân không phải người mời và không có quốc tịch Nhật',
    zh: '担保人不是邀请人且为外国籍时',
    ne: 'बोलाउने व्यक्तिबाहेकका जमानीकर्ता जापानी नभएमा',
  },
};

/** The docCode holds the member's id, so one guarantor's files never count for another. */
function bindToGuarantor(template) {
  const getInstances = ({ values: { guarantorMemberId } }) =>
    guarantorMemberId ? [{ id: guarantorMemberId, memberId: guarantorMemberId, name: template.name }] : [];
  return { ...template, getInstances };
}

/**
 * Items 11 to 14 of the ministry's list, when the guarantor is not the inviter.
 *
 * @type {import('../../documents/types.js').DocumentTemplate[]}
 */
export const GUARANTOR_DOCUMENTS = [
  {
    ...INVITER_GUARANTEE_LETTER,
    ...FOR_SEPARATE_GUARANTOR,
    code: 'guarantor-letter',
    signatures: [SEPARATE_GUARANTOR_SIGNATURE.date, SEPARATE_GUARANTOR_SIGNATURE.name],
    hint: GUARANTEE_LETTER_HINT,
  },
  {
    ...INVITER_INCOME_PROOF,
    ...FOR_SEPARATE_GUARANTOR,
    code: 'guarantor-income',
    name: {
      ja: '身元保証人の課税（所得）証明書',
      en: 'Proof of the guarantor’s income',
      vi: 'Chứng minh thu nhập của người bảo đảm nhân thân',
      zh: '担保人的收入证明',
      ne: 'जमानीकर्ताको आयको प्रमाण',
    },
  },
  {
    ...INVITER_RESIDENT_RECORD,
    ...FOR_SEPARATE_GUARANTOR,
    code: 'guarantor-resident-record',
    name: {
      ja: '身元保証人の住民票の写し（世帯全員）',
      en: 'Resident record of the guarantor’s household',
      vi: 'Phiếu cư dân cả hộ của người bảo đảm nhân thân',
      zh: '担保人的住民票（全体家庭成员）',
      ne: 'जमानीकर्ताको घरपरिवारको बसोबास प्रमाणपत्र (जुमिन्ह्यो)',
    },
  },
  {
    ...INVITER_CARD_COPY,
    ...FOR_FOREIGN_GUARANTOR,
    code: 'guarantor-residence-card',
    name: {
      ja: '身元保証人の在留カードの写し',
      en: 'Guarantor’s residence card',
      vi: 'Thẻ cư trú của người bảo đảm nhân thân',
      zh: '担保人的在留卡',
      ne: 'जमानीकर्ताको रेसिडेन्स कार्ड',
    },
  },
  {
    ...INVITER_PASSPORT_COPY,
    ...FOR_FOREIGN_GUARANTOR,
    code: 'guarantor-passport',
    name: {
      ja: '身元保証人の旅券の写し',
      en: 'Guarantor’s passport',
      vi: 'Hộ chiếu của người bảo đảm nhân thân',
      zh: '担保人的护照',
      ne: 'जमानीकर्ताको राहदानी',
    },
  },
].map(bindToGuarantor);
