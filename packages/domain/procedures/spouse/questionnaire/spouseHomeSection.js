import { hasScopeValue } from '../../../cases/conditions.js';
import { showFieldsWhen } from '../../../fields/sections/showFieldsWhen.js';
import { MEMBER_FIELDS } from '../../../members/memberFields.js';
import { getPrintedName } from '../../../members/memberNames.js';
import { livesInJapan } from '../../../members/memberTraits.js';
import { COMMON_LABELS } from '../../../text/commonLabels.js';
import { isSameAddress } from '../../../text/compareAddresses.js';

function suggestCohabitantNames({ applicant, family, person }) {
  const names = [applicant, ...family]
    .filter((member) => member.id !== person.id && livesInJapan(member))
    .filter(({ address }) => address && person.address && isSameAddress(address, person.address))
    .map(getPrintedName);
  return names.join('、') || undefined;
}

/**
 * The part of the questionnaire's item 1 that the application does not ask.
 *
 * @type {import('../../../fields/types.js').Section}
 */
export const SPOUSE_HOME_SECTION = {
  key: 'spouseHome',
  icon: 'home',
  person: 'sponsor',
  title: {
    ja: '配偶者の住まいと職務',
    en: 'Spouse: home and job',
    vi: 'Vợ/chồng: nhà ở và nghề nghiệp',
    zh: '配偶的住房与职务',
    ne: 'पति/पत्नी: घर र पेसा',
  },
  summary: COMMON_LABELS.forQuestionnaire,
  fields: [
    MEMBER_FIELDS.nameKatakana,
    {
      key: 'housingTenure',
      type: 'choice',
      label: { ja: '自宅', en: 'The home is…', vi: 'Nhà ở là…', zh: '住房', ne: 'घर' },
      options: [
        { value: 'owned', label: { ja: '自己所有', en: 'Owned', vi: 'Nhà sở hữu', zh: '自有', ne: 'आफ्नै' } },
        { value: 'rented', label: { ja: '借家', en: 'Rented', vi: 'Nhà thuê', zh: '租赁', ne: 'भाडाको' } },
        {
          value: 'family',
          label: { ja: '親族所有', en: 'A relative’s', vi: 'Nhà người thân', zh: '亲属所有', ne: 'नातेदारको' },
        },
      ],
    },
    {
      key: 'monthlyRent',
      type: 'yen',
      isVisible: hasScopeValue('housingTenure', 'rented'),
      label: { ja: '家賃', en: 'Monthly rent', vi: 'Tiền thuê mỗi tháng', zh: '月租', ne: 'मासिक भाडा' },
    },
    {
      key: 'floorPlan',
      type: 'text',
      example: '2LDK',
      label: { ja: '間取り', en: 'Rooms', vi: 'Kiểu phòng', zh: '户型', ne: 'कोठाहरू' },
      hint: {
        ja: '賃貸や売買の契約書に書かれています。',
        en: 'The lease or purchase contract shows it.',
        vi: 'Có ghi trong hợp đồng thuê hoặc mua nhà.',
        zh: '租赁或购房合同上有记载。',
        ne: 'भाडा वा खरिद सम्झौतामा लेखिएको हुन्छ।',
      },
    },
    {
      key: 'cohabitantNames',
      getSuggestedValue: suggestCohabitantNames,
      type: 'text',
      isRequired: false,
      label: {
        ja: '同居者の氏名',
        en: 'Names of those who live there too',
        vi: 'Họ tên những người sống cùng',
        zh: '同住者姓名',
        ne: 'सँगै बस्नेहरूको नाम',
      },
    },
    ...showFieldsWhen(hasScopeValue('isWorking', 'yes'), [
      MEMBER_FIELDS.occupation,
      {
        key: 'employmentStartDate',
        type: 'date',
        label: {
          ja: '就職年月日',
          en: 'Day the job started',
          vi: 'Ngày vào làm',
          zh: '入职日期',
          ne: 'जागिर सुरु भएको दिन',
        },
      },
    ]),
  ],
};
