import { hasValue } from '../../cases/conditions.js';
import { BASIC_RULES } from '../../check/ruleSets.js';
import { FILING_SECTION } from '../../fields/sections/filingSection.js';
import { overrideFields } from '../../fields/sections/overrideFields.js';
import { REPRESENTATIVE_SECTION } from '../../fields/sections/representativeSection.js';
import { USUALLY_NO_FEE } from '../fees.js';
import { createEventDeadline, NOTICE_DAY_COUNT } from '../filingTerms.js';
import { CHANGED_VALUES_RULE } from './rules.js';
import {
  CARD_SECTION,
  CARD_TERMS,
  createAnswerSheet,
  HOLDER_CONTACT_SECTION,
  HOLDER_SECTION,
  OUTDATED_RESIDENCE_CARD,
} from './sharedParts.js';

const SOURCE_URL = 'https://www.moj.go.jp/isa/applications/procedures/nyuukokukanri10_00023.html';

const hasPreviousAddress = hasValue('isFirstAddress', 'no');

const NEW_ADDRESS_SECTION = overrideFields(HOLDER_CONTACT_SECTION, {
  postalCode: {
    label: { ja: '新しい郵便番号', en: 'New postal code', vi: 'Mã bưu điện mới', zh: '新邮政编码', ne: 'नयाँ हुलाक कोड' },
  },
  address: {
    label: { ja: '新しい住居地', en: 'New address', vi: 'Địa chỉ mới', zh: '新住址', ne: 'नयाँ ठेगाना' },
    hint: {
      ja: '前の住所が表示されていたら書き換えてください。ほかの手続きにも反映されます。',
      en: 'If your old address shows here, replace it. Your other cases will use the new one too.',
      vi: 'Nếu đây là địa chỉ cũ, hãy sửa lại. Các hồ sơ khác cũng sẽ dùng địa chỉ mới.',
      zh: '如显示的是旧住址，请修改。其他申请也会使用新住址。',
      ne: 'यहाँ पुरानो ठेगाना देखिए बदल्नुहोस्। अरू आवेदनमा पनि नयाँ ठेगाना प्रयोग हुनेछ।',
    },
  },
});

/** @type {import('../../fields/types.js').Section} */
const MOVE_SECTION = {
  key: 'move',
  icon: 'map-pin',
  title: { ja: '引っ越し', en: 'The move', vi: 'Việc chuyển nhà', zh: '搬家情况', ne: 'बसाइँसराइ' },
  summary: {
    ja: '引っ越した日、前の住所',
    en: 'Date and old address',
    vi: 'Ngày chuyển và địa chỉ cũ',
    zh: '日期、原住址',
    ne: 'मिति र पुरानो ठेगाना',
  },
  fields: [
    {
      key: 'moveDate',
      type: 'date',
      dateRule: 'notFuture',
      isCaseSpecific: true,
      label: { ja: '住み始めた日', en: 'Day you moved in', vi: 'Ngày dọn đến', zh: '入住日期', ne: 'सरेको दिन' },
    },
    {
      key: 'isFirstAddress',
      type: 'toggle',
      isCaseSpecific: true,
      isPrinted: false,
      label: {
        ja: '来日して最初の住所です',
        en: 'This is my first address since coming to Japan',
        vi: 'Đây là địa chỉ đầu tiên từ khi tôi đến Nhật',
        zh: '这是我来日本后的第一个住址',
        ne: 'यो जापान आएपछिको मेरो पहिलो ठेगाना हो',
      },
    },
    {
      key: 'previousPostalCode',
      type: 'postalCode',
      addressKey: 'previousAddress',
      isRequired: false,
      isPrinted: false,
      isCaseSpecific: true,
      isVisible: hasPreviousAddress,
      label: {
        ja: '前の郵便番号',
        en: 'Old postal code',
        vi: 'Mã bưu điện cũ',
        zh: '原邮政编码',
        ne: 'पुरानो हुलाक कोड',
      },
    },
    {
      key: 'previousAddress',
      type: 'address',
      isCaseSpecific: true,
      isVisible: hasPreviousAddress,
      label: { ja: '前の住居地', en: 'Old address', vi: 'Địa chỉ cũ', zh: '原住址', ne: 'पुरानो ठेगाना' },
    },
  ],
};

const FORM_SECTIONS = [HOLDER_SECTION, CARD_SECTION, MOVE_SECTION, NEW_ADDRESS_SECTION, REPRESENTATIVE_SECTION];

/** @type {import('../types.js').Procedure} */
export const CARD_ADDRESS_NOTICE = {
  ...CARD_TERMS,
  code: 'card-address-notice',
  isNotice: true,
  title: {
    ja: '住所の届出',
    en: 'Report a new address',
    vi: 'Khai báo địa chỉ mới',
    zh: '住址申报',
    ne: 'नयाँ ठेगानाको सूचना',
  },
  officialName: '住居地の届出',
  summary: {
    ja: '引っ越した方、来日して住所が決まった方',
    en: 'After moving, or settling at your first address in Japan',
    vi: 'Sau khi chuyển nhà hoặc có chỗ ở đầu tiên tại Nhật',
    zh: '适用于搬家或来日后首次确定住址者',
    ne: 'घर सरेपछि वा जापानमा पहिलो ठेगाना तय भएपछि',
  },
  sourceUrl: SOURCE_URL,
  sourceCheckedAt: '2026-05',
  venue: 'municipality',
  feeSchedule: USUALLY_NO_FEE,
  getFilingPeriod: createEventDeadline('moveDate', NOTICE_DAY_COUNT),
  filingWindow: {
    ja: '住み始めた日から14日以内。',
    en: 'Within 14 days of moving in.',
    vi: 'Trong 14 ngày kể từ khi dọn đến.',
    zh: '入住之日起14天内。',
    ne: 'सरेको 14 दिनभित्र।',
  },
  filingSteps: [
    {
      ja: '引っ越した全員の在留カードを持って、新しい住所の市区町村の窓口に行きます。',
      en: 'Go to the city or ward office for your new address, with the residence card of everyone who moved.',
      vi: 'Đến tòa thị chính hoặc văn phòng quận nơi ở mới, mang thẻ cư trú của tất cả những người chuyển đến.',
      zh: '带上所有搬家者的在留卡，前往新住址的市区町村窗口。',
      ne: 'सरेका सबैको रेसिडेन्स कार्ड लिएर नयाँ ठेगानाको नगर वा वडा कार्यालय जानुहोस्।',
    },
    {
      ja: '窓口の用紙に記入内容一覧を書き写し、カードと一緒に出します。',
      en: 'Copy your answer sheet onto the form there, and hand it in with the cards.',
      vi: 'Chép bảng câu trả lời vào mẫu đơn tại quầy rồi nộp cùng thẻ.',
      zh: '将填写内容一览抄到窗口的表格上，与在留卡一并提交。',
      ne: 'त्यहाँको फारममा उत्तर पानाका कुरा सारेर कार्डसँगै बुझाउनुहोस्।',
    },
  ],
  notes: [
    {
      ja: '在留カードを添えて転入届をすれば、この届出をしたことになります。入管に行く必要はありません。',
      en: 'A move-in report (転入届) made with your card counts as this notice. You need not go to the immigration bureau.',
      vi: 'Khai báo chuyển đến (転入届) kèm thẻ cư trú được tính là thủ tục này. Bạn không cần đến Cục Xuất nhập cảnh.',
      zh: '持在留卡办理迁入申报（転入届）即视为完成本申报，无需前往入管局。',
      ne: 'कार्डसहित बसाइँ आएको सूचना (転入届) दिए यो सूचना दिएको मानिन्छ। अध्यागमन कार्यालय जानु पर्दैन।',
    },
    {
      ja: '90日間届け出ないと、在留資格を取り消されることがあります。',
      en: 'If you do not report an address for 90 days, your status can be revoked.',
      vi: 'Nếu để 90 ngày vẫn không khai báo địa chỉ, tư cách lưu trú có thể bị thu hồi.',
      zh: '90天未申报住址，在留资格可能被取消。',
      ne: '90 दिनसम्म ठेगाना नजनाए बसोबास योग्यता रद्द हुन सक्छ।',
    },
  ],
  sections: [...FORM_SECTIONS, FILING_SECTION],
  documents: [
    createAnswerSheet({
      name: {
        ja: '住居地届出書の記入内容',
        en: 'Answers for the address form',
        vi: 'Nội dung điền đơn khai báo địa chỉ',
        zh: '住址申报书填写内容',
        ne: 'ठेगाना फारमका उत्तर',
      },
      officialFormUrl: SOURCE_URL,
      sections: FORM_SECTIONS,
    }),
    OUTDATED_RESIDENCE_CARD,
  ],
  rules: [...BASIC_RULES, CHANGED_VALUES_RULE],
};
