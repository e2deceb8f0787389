import { hasValue } from '../../../cases/conditions.js';
import { OTHER_OPTION } from '../../../fields/options/education.js';
import { ENTRY_HISTORY_SECTION } from '../../../fields/sections/coeSections.js';
import { showFieldsWhen } from '../../../fields/sections/showFieldsWhen.js';

export const DEPORTATION_KEYS = ['hasDeportation', 'deportationCount', 'lastDeportationDate'];

/**
 * Items 9 and 10. The first three questions are also items of the certificate of eligibility.
 *
 * @type {import('../../../fields/types.js').Section}
 */
export const DEPORTATION_SECTION = {
  key: 'deportation',
  icon: 'flag',
  title: {
    ja: '退去強制歴',
    en: 'Past removal from Japan',
    vi: 'Từng bị trục xuất khỏi Nhật',
    zh: '被遣返经历',
    ne: 'जापानबाट विगतको निष्कासन',
  },
  summary: {
    ja: '出国命令を含みます',
    en: 'Departure orders count too',
    vi: 'Tính cả lệnh xuất cảnh',
    zh: '包括出境命令',
    ne: 'देश छोड्ने आदेश पनि पर्छ',
  },
  fields: [
    ...ENTRY_HISTORY_SECTION.fields.filter(({ key }) => DEPORTATION_KEYS.includes(key)),
    ...showFieldsWhen(hasValue('hasDeportation', 'yes'), [
      {
        key: 'deportationGround',
        type: 'choice',
        label: { ja: '違反の内容', en: 'What it was for', vi: 'Nội dung vi phạm', zh: '违法内容', ne: 'उल्लङ्घन के थियो' },
        options: [
          {
            value: 'overstay',
            label: { ja: '不法残留', en: 'Overstaying', vi: 'Ở quá hạn', zh: '非法滞留', ne: 'अवधि नाघेर बसेको' },
          },
          {
            value: 'illegalEntry',
            label: {
              ja: '不法入国',
              en: 'Illegal entry',
              vi: 'Nhập cảnh trái phép',
              zh: '非法入境',
              ne: 'गैरकानुनी प्रवेश',
            },
          },
          OTHER_OPTION,
        ],
      },
    ]),
    {
      key: 'deportationGroundOther',
      type: 'text',
      isVisible: hasValue('deportationGround', 'other'),
      label: {
        ja: '違反の内容（その他）',
        en: 'Describe the violation',
        vi: 'Ghi rõ vi phạm',
        zh: '具体违法内容',
        ne: 'उल्लङ्घन खुलाउनुहोस्',
      },
    },
    ...showFieldsWhen(hasValue('hasDeportation', 'yes'), [
      {
        key: 'deportationAirport',
        type: 'text',
        example: 'Narita',
        label: {
          ja: '出国した空港',
          en: 'Airport of departure',
          vi: 'Sân bay xuất cảnh',
          zh: '出境机场',
          ne: 'प्रस्थान गरेको विमानस्थल',
        },
      },
      {
        key: 'deportationIdentity',
        type: 'text',
        isRequired: false,
        label: {
          ja: '当時の旅券の国籍・氏名・生年月日（今回と異なる場合）',
          en: 'Nationality, name and birth date in the passport then, if different',
          vi: 'Quốc tịch, họ tên, ngày sinh trên hộ chiếu lúc đó, nếu khác',
          zh: '当时护照上的国籍、姓名、出生日期（如有不同）',
          ne: 'त्यतिबेलाको राहदानीमा राष्ट्रियता, नाम र जन्म मिति, फरक भए',
        },
      },
      {
        key: 'cohabitationBeforeDeportation',
        type: 'text',
        isRequired: false,
        label: {
          ja: '退去強制前に夫婦で同居した期間と住所',
          en: 'When and where you lived together before it, if you did',
          vi: 'Thời gian và địa chỉ sống chung trước đó, nếu có',
          zh: '遣返前夫妻同居的期间和地址（如有）',
          ne: 'त्यसअघि सँगै बसेको भए अवधि र ठेगाना',
        },
      },
    ]),
  ],
};
