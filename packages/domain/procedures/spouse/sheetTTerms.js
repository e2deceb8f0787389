import { SUPPORTER_SECTION } from '../../fields/sections/supporterSections.js';
import { COMMON_LABELS } from '../../text/commonLabels.js';
import { SPOUSE_PAGE_URL } from './answerSheets.js';
import { createSponsorSections } from './householdSections.js';
import { getSpouseStatus, SPOUSE_STATUSES } from './personalStatuses.js';

export const SHEET_T_PERIOD_MONTH_COUNTS = [6, 12, 36, 60];
export const SHEET_T_IDS = ['extension-t-applicant-2', 'extension-t-applicant-3'];

/** The agency's three checklists for the spouse of a Japanese national were copied on this date. */
export const SPOUSE_SOURCE = { sourceUrl: SPOUSE_PAGE_URL, sourceCheckedAt: '2026-10-24' };

export const COPY_ANSWERS_STEP = {
  ja: '「記入内容一覧」にあるリンクから公式の様式を入手し、内容を書き写します。',
  en: 'Get the official forms from the links on the answer sheets, and copy the answers onto them.',
  vi: 'Tải mẫu chính thức theo liên kết trên bảng câu trả lời rồi chép nội dung sang.',
  zh: '通过填写内容一览上的链接获取正式表格，并抄写内容。',
  ne: 'उत्तर पानामा भएको लिङ्कबाट आधिकारिक फारम लिएर उत्तरहरू सार्नुहोस्।',
};

export const PERMANENT_RESIDENT_LIST_NOTE = {
  ja: '書類は日本人の配偶者向けの入管庁の一覧によります。永住者の配偶者の方は、入管庁のページでも確認してください。',
  en: 'The papers follow the agency’s list for a Japanese national’s spouse. A permanent resident’s spouse should check the agency’s page too.',
  vi: 'Giấy tờ theo danh sách của Cục dành cho vợ/chồng người Nhật. Vợ/chồng người vĩnh trú nên xem thêm trang của Cục.',
  zh: '材料依据入管厅针对日本人配偶的清单。永住者的配偶请另行查看入管厅网页。',
  ne: 'कागजात जापानीको जीवनसाथीका लागि आधिकारिक सूचीअनुसार छन्। स्थायी बासिन्दाको जीवनसाथीले आधिकारिक पेज पनि हेर्नुहोस्।',
};

/** What a change of status and a certificate of eligibility ask for. */
export const SPOUSE_REQUEST = {
  statuses: SPOUSE_STATUSES,
  getSuggestedStatus: ({ sponsor }) => getSpouseStatus(sponsor),
  periodMonthCounts: SHEET_T_PERIOD_MONTH_COUNTS,
};

/** The questionnaire asks about the spouse's job whoever pays the living costs. */
export const NEW_SPOUSE_SECTIONS = createSponsorSections({
  title: COMMON_LABELS.spouse,
  isSpouse: true,
  fields: SUPPORTER_SECTION.fields,
});
