import { hasValue, matchAll } from '../../cases/conditions.js';
import { isCategory3Or4 } from '../../documents/templates/employerDocuments.js';
import { ADDRESS_ON_CARD_FIELD, ARREARS_FIELD, CHECK_QUESTION } from '../../fields/sections/situationSection.js';
import { DUTIES_RELATED_FIELD, LANGUAGE_WORK_FIELD } from './workQuestions.js';

const STUDENT_SHORTCUT_START_DATE = '2025-12-01';

/**
 * Each option but 'none' lets a student file as if the employer were in category 2.
 * Source: https://www.moj.go.jp/isa/10_00240.html, checked 2026-11-10.
 *
 * @type {import('../../fields/types.js').Field}
 */
export const STUDENT_SHORTCUT_FIELD = {
  ...CHECK_QUESTION,
  key: 'studentShortcut',
  type: 'choice',
  label: {
    ja: '留学生の書類省略に当てはまりますか',
    en: 'Does the shortcut for students apply?',
    vi: 'Bạn có thuộc diện du học sinh được giảm giấy tờ?',
    zh: '是否符合留学生材料简化条件？',
    ne: 'विद्यार्थीका लागि कागजात छुट लागू हुन्छ?',
  },
  hint: {
    ja: '当てはまれば、勤務先が作成する説明書1通で多くの書類を省けます。',
    en: 'If so, one statement from your employer replaces most papers.',
    vi: 'Nếu có, một bản giải trình của công ty thay cho phần lớn giấy tờ.',
    zh: '如符合，工作单位出具的一份书面说明即可代替大部分材料。',
    ne: 'लागू भए रोजगारदाताको एउटा पत्रले धेरै कागजातको ठाउँ लिन्छ।',
  },
  options: [
    {
      value: 'japaneseUniversity',
      label: {
        ja: '日本の大学を卒業',
        en: 'My degree is from a Japanese university',
        vi: 'Tôi tốt nghiệp đại học Nhật Bản',
        zh: '毕业于日本的大学',
        ne: 'म जापानी विश्वविद्यालयको स्नातक हुँ',
      },
    },
    {
      value: 'topUniversity',
      label: {
        ja: '世界300位以内の外国の大学を卒業',
        en: 'I graduated from a top-300 university abroad',
        vi: 'Tôi tốt nghiệp đại học nước ngoài thuộc top 300',
        zh: '毕业于世界前300名的外国大学',
        ne: 'म विश्वका शीर्ष 300 भित्र पर्ने विदेशी विश्वविद्यालयको स्नातक हुँ',
      },
    },
    {
      value: 'formerStudentOnStaff',
      label: {
        ja: '勤務先に元留学生が在籍している',
        en: 'My employer already has a former international student on staff',
        vi: 'Công ty đang có nhân viên là cựu du học sinh',
        zh: '单位已有员工曾是留学生',
        ne: 'रोजगारदाताकहाँ पूर्व विदेशी विद्यार्थी कार्यरत छन्',
      },
    },
    {
      value: 'none',
      label: {
        ja: '該当しない・分からない',
        en: 'None of these, or not sure',
        vi: 'Không thuộc diện nào hoặc không rõ',
        zh: '均不符合或不清楚',
        ne: 'कुनै पनि होइन वा थाहा छैन',
      },
    },
  ],
  isVisible: matchAll(
    hasValue('status', 'student'),
    hasValue('employmentType', 'direct'),
    isCategory3Or4,
    ({ filingDate }) => filingDate >= STUDENT_SHORTCUT_START_DATE,
  ),
};

export const usesStudentShortcut = hasValue(
  'studentShortcut',
  'japaneseUniversity',
  'topUniversity',
  'formerStudentOnStaff',
);

/**
 * Whether the agency's second checklist, for categories 3 and 4, applies.
 *
 * @type {import('../../cases/types.js').Condition}
 */
export function needsSecondChecklist(context) {
  return isCategory3Or4(context) && !usesStudentShortcut(context);
}

/** @type {import('../../fields/types.js').Field[]} */
export const WORK_CHANGE_QUESTIONS = [
  ADDRESS_ON_CARD_FIELD,
  ARREARS_FIELD,
  DUTIES_RELATED_FIELD,
  {
    ...LANGUAGE_WORK_FIELD,
    label: {
      ja: '通訳や接客など、主に語学力を使う対人業務ですか',
      en: 'Is the job mainly dealing with people through language skills, such as interpreting or serving customers?',
      vi: 'Công việc có chủ yếu dùng ngoại ngữ để giao tiếp, như phiên dịch hay tiếp khách không?',
      zh: '工作是否主要运用语言能力与人打交道（如口译、接待顾客）？',
      ne: 'काम मुख्यतः मानिससँग भाषा प्रयोग गर्ने (जस्तै दोभाषे वा ग्राहक सेवा) हो?',
    },
    isVisible: needsSecondChecklist,
  },
];
