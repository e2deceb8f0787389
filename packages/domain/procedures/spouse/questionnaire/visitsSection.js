import { interpolateText } from '../../../text/localizedText.js';
import { END_DATE_COLUMN, START_DATE_COLUMN } from './sharedFields.js';

const STAMPS_HINT = {
  ja: '旅券の出入国の証印で確認できます。多い場合は直近の5回を入力します。',
  en: 'Passport stamps show the dates. If there are many, give the latest five.',
  vi: 'Xem dấu xuất nhập cảnh trong hộ chiếu. Nếu nhiều, ghi 5 lần gần nhất.',
  zh: '可查看护照上的出入境章。次数多时填写最近5次。',
  ne: 'राहदानीको छापमा मिति हुन्छ। धेरै भए पछिल्ला पाँच लेख्नुहोस्।',
};
const VISIT_COUNT_LABEL = {
  ja: '{visits}の回数',
  en: '{visits}: how many',
  vi: '{visits}: số lần',
  zh: '{visits}的次数',
  ne: '{visits}: कति पटक',
};

function createVisitFields({ keyPrefix, label, columns = [START_DATE_COLUMN, END_DATE_COLUMN], getSuggestedCount }) {
  const countKey = `${keyPrefix}VisitCount`;
  return [
    {
      type: 'integer',
      maxValue: 999,
      isCaseSpecific: true,
      key: countKey,
      label: interpolateText(VISIT_COUNT_LABEL, { visits: label }),
      getSuggestedValue: getSuggestedCount,
    },
    {
      key: `${keyPrefix}Visits`,
      type: 'rows',
      isRequired: true,
      isVisible: ({ values }) => Number(values[countKey]) > 0,
      label,
      hint: STAMPS_HINT,
      columns,
    },
  ];
}

/**
 * Items 7 and 8.
 *
 * @type {import('../../../fields/types.js').Section}
 */
export const VISITS_SECTION = {
  key: 'coupleVisits',
  icon: 'plane',
  title: {
    ja: '来日歴と渡航歴',
    en: 'Visits to each other’s country',
    vi: 'Các chuyến đi đến nước của nhau',
    zh: '来日与出国经历',
    ne: 'एकअर्काको देशको भ्रमण',
  },
  summary: {
    ja: '回数と時期',
    en: 'How many, and when',
    vi: 'Số lần và thời gian',
    zh: '次数和时间',
    ne: 'कति पटक र कहिले',
  },
  fields: [
    ...createVisitFields({
      keyPrefix: 'japan',
      label: {
        ja: '申請人の来日',
        en: 'Applicant’s stays in Japan',
        vi: 'Các lần người nộp đơn đến Nhật',
        zh: '申请人来日',
        ne: 'आवेदकको जापान बसाइ',
      },
      getSuggestedCount: ({ values }) => (values.hasPastEntries === 'no' ? '0' : values.pastEntryCount),
      columns: [
        START_DATE_COLUMN,
        {
          ...END_DATE_COLUMN,
          isRequired: false,
          hint: {
            ja: '滞在中は空欄にします。',
            en: 'Leave blank for the present stay.',
            vi: 'Để trống nếu là lần lưu trú hiện tại.',
            zh: '仍在日本时留空。',
            ne: 'अहिलेको बसाइ भए खाली छोड्नुहोस्।',
          },
        },
        {
          key: 'stayPurpose',
          type: 'choice',
          label: { ja: '来日目的', en: 'Purpose', vi: 'Mục đích', zh: '来日目的', ne: 'उद्देश्य' },
          options: [
            {
              value: 'partner',
              label: {
                ja: '配偶者（交際相手）の訪問',
                en: 'Visiting my partner',
                vi: 'Thăm vợ/chồng, người yêu',
                zh: '探访配偶或恋人',
                ne: 'जीवनसाथी भेट्न',
              },
            },
            {
              value: 'relatives',
              label: {
                ja: '親族・知人の訪問',
                en: 'Visiting relatives or friends',
                vi: 'Thăm người thân, bạn bè',
                zh: '探亲访友',
                ne: 'नातेदार वा साथी भेट्न',
              },
            },
            { value: 'tourism', label: { ja: '観光', en: 'Sightseeing', vi: 'Du lịch', zh: '观光', ne: 'घुमघाम' } },
            { value: 'work', label: { ja: '仕事', en: 'Work', vi: 'Công việc', zh: '工作', ne: 'काम' } },
            {
              value: 'internship',
              label: {
                ja: '技能実習',
                en: 'Technical intern training',
                vi: 'Thực tập kỹ năng',
                zh: '技能实习',
                ne: 'प्राविधिक प्रशिक्षण',
              },
            },
            { value: 'study', label: { ja: '留学', en: 'Study', vi: 'Du học', zh: '留学', ne: 'अध्ययन' } },
            {
              value: 'family',
              label: {
                ja: '家族との同居',
                en: 'Living with family',
                vi: 'Sống cùng gia đình',
                zh: '与家人同住',
                ne: 'परिवारसँग बस्न',
              },
            },
          ],
        },
      ],
    }),
    ...createVisitFields({
      keyPrefix: 'premarital',
      label: {
        ja: '配偶者の申請人の母国への渡航（結婚前）',
        en: 'Spouse’s trips to the applicant’s country before the marriage',
        vi: 'Vợ/chồng đến nước của người nộp đơn trước khi cưới',
        zh: '配偶婚前前往申请人本国',
        ne: 'विवाहअघि जीवनसाथीको आवेदकको देश भ्रमण',
      },
    }),
    ...createVisitFields({
      keyPrefix: 'postmarital',
      label: {
        ja: '配偶者の申請人の母国への渡航（結婚後）',
        en: 'Spouse’s trips to the applicant’s country since the marriage',
        vi: 'Vợ/chồng đến nước của người nộp đơn sau khi cưới',
        zh: '配偶婚后前往申请人本国',
        ne: 'विवाहपछि जीवनसाथीको आवेदकको देश भ्रमण',
      },
    }),
  ],
};
