import { addMonths } from '../../dates/calendarDates.js';
import { getRows } from '../../fields/rows.js';
import { listFamilyInJapan } from '../../fields/sections/relativesSection.js';
import { isTooYoungToFile } from '../../fields/sections/representativeSection.js';
import { findSpouse } from '../../members/kinship.js';
import { hasAnswer, listAnswers } from '../ruleFactories.js';
import { APPLICATION_FORM_SOURCE, ENFORCEMENT_REGULATION_URL } from '../sources.js';

/** @typedef {import('../types.js').Rule} Rule */

const CAREER_DATE_KEYS = ['graduationDate', 'startMonth', 'employmentStartDate'];
const MIN_PLAUSIBLE_CAREER_AGE = 12;

function listDateRanges({ fields, values }) {
  return [...fields.values()]
    .filter(({ field, value }) => field.notBeforeKey && value)
    .map(({ fieldKey, field, keyPrefix, value }) => ({
      fieldKey,
      start: values[keyPrefix + field.notBeforeKey],
      end: value,
    }));
}

const listCareerDates = (resolvedCase) => CAREER_DATE_KEYS.flatMap((key) => listAnswers(resolvedCase, key));

function checkDateRanges(resolvedCase) {
  return listDateRanges(resolvedCase)
    .filter(({ start, end }) => end < start)
    .map(({ fieldKey }) => ({ severity: 'error', code: 'end_before_start', fieldKey }));
}

/** @type {Rule} */
export const DATE_RANGES_RULE = {
  code: 'date_ranges',
  source: APPLICATION_FORM_SOURCE,
  check: checkDateRanges,
  hasInput: (resolvedCase) => listDateRanges(resolvedCase).length > 0,
  title: {
    ja: '期間の始まりと終わりの順は正しい',
    en: 'Every period starts before it ends',
    vi: 'Mọi khoảng thời gian đều đúng thứ tự',
    zh: '各期间的起止顺序正确',
    ne: 'हरेक अवधिको सुरु र अन्त्य क्रममा छ',
  },
  messages: {
    end_before_start: {
      title: {
        ja: '終わりが始まりより前です：{name}',
        en: 'Ends before it starts: {name}',
        vi: 'Kết thúc trước khi bắt đầu: {name}',
        zh: '结束早于开始：{name}',
        ne: 'सुरु हुनुअघि नै सकिएको: {name}',
      },
      reason: {
        ja: 'どちらかの日付が間違っています。',
        en: 'One of the two dates must be wrong.',
        vi: 'Một trong hai ngày bị sai.',
        zh: '两个日期中必有一个有误。',
        ne: 'दुईमध्ये एउटा मिति गलत छ।',
      },
      remedy: {
        ja: '始まりの日以降の日付を入力してください。',
        en: 'Enter a date on or after the start.',
        vi: 'Hãy nhập ngày không sớm hơn ngày bắt đầu.',
        zh: '请填写不早于开始日的日期。',
        ne: 'सुरु मिति वा त्यसपछिको मिति लेख्नुहोस्।',
      },
    },
  },
};

function checkCareerDates(resolvedCase) {
  const members = [resolvedCase.applicant, ...resolvedCase.family];
  return listCareerDates(resolvedCase).flatMap(({ fieldKey, value, memberId }) => {
    const { birthDate } = members.find(({ id }) => id === memberId);
    if (!birthDate || value >= addMonths(birthDate, MIN_PLAUSIBLE_CAREER_AGE * 12)) return [];
    return [
      {
        severity: value < birthDate ? 'error' : 'warning',
        code: 'career_date_too_early',
        fieldKey,
        parameters: { birthDate },
      },
    ];
  });
}

/** @type {Rule} */
export const CAREER_DATES_RULE = {
  code: 'career_dates',
  source: APPLICATION_FORM_SOURCE,
  check: checkCareerDates,
  hasInput: (resolvedCase) => listCareerDates(resolvedCase).length > 0,
  title: {
    ja: '学歴と職歴は生年月日と矛盾しない',
    en: 'School and work dates fit the date of birth',
    vi: 'Ngày học và làm việc phù hợp với ngày sinh',
    zh: '学历、工作经历与出生日期相符',
    ne: 'पढाइ र कामका मिति जन्म मितिसँग मिल्छन्',
  },
  messages: {
    career_date_too_early: {
      title: {
        ja: '生年月日と合いません：{name}',
        en: 'Does not fit the date of birth: {name}',
        vi: 'Không phù hợp với ngày sinh: {name}',
        zh: '与出生日期不符：{name}',
        ne: 'जन्म मितिसँग मिलेन: {name}',
      },
      reason: {
        ja: '{birthDate}生まれの方には早すぎる日付です。',
        en: 'It is too early for someone born on {birthDate}.',
        vi: 'Ngày này quá sớm với người sinh ngày {birthDate}.',
        zh: '对{birthDate}出生的人来说太早。',
        ne: '{birthDate} मा जन्मेको व्यक्तिका लागि यो मिति धेरै पहिलेको भयो।',
      },
      remedy: {
        ja: '両方の年を確認してください。',
        en: 'Check the year of both dates.',
        vi: 'Hãy kiểm tra năm của cả hai ngày.',
        zh: '请核对两个日期的年份。',
        ne: 'दुवै मितिको साल जाँच्नुहोस्।',
      },
    },
  },
};

function checkMaritalStatus(resolvedCase) {
  const { applicant, family, values } = resolvedCase;
  const isSpouseListed = getRows(resolvedCase, 'relatives').some((row) =>
    ['husband', 'wife'].includes(row.values.kinshipToApplicant),
  );
  const hasSpouse = isSpouseListed || Boolean(findSpouse(applicant, family));
  return values.maritalStatus === 'single' && hasSpouse
    ? [{ severity: 'warning', code: 'single_with_spouse', fieldKey: 'maritalStatus' }]
    : [];
}

/** @type {Rule} */
export const MARITAL_STATUS_RULE = {
  code: 'marital_status',
  source: APPLICATION_FORM_SOURCE,
  check: checkMaritalStatus,
  hasInput: hasAnswer('maritalStatus'),
  title: {
    ja: '配偶者の有無は家族と一致',
    en: 'Marital status agrees with the family',
    vi: 'Tình trạng hôn nhân khớp với gia đình',
    zh: '婚姻状况与家人信息一致',
    ne: 'वैवाहिक स्थिति परिवारसँग मिल्छ',
  },
  messages: {
    single_with_spouse: {
      title: {
        ja: '配偶者「無」ですが、配偶者が登録されています',
        en: 'Marked single, but a spouse is listed',
        vi: 'Ghi độc thân nhưng có vợ/chồng trong danh sách',
        zh: '填写了单身，但列有配偶',
        ne: 'अविवाहित भनिएको छ, तर सूचीमा पति/पत्नी हुनुहुन्छ',
      },
      reason: {
        ja: '申請書の中で答えが食い違います。',
        en: 'The two answers contradict each other.',
        vi: 'Hai câu trả lời mâu thuẫn nhau.',
        zh: '两处回答互相矛盾。',
        ne: 'दुई उत्तर बाझिएका छन्।',
      },
      remedy: {
        ja: '配偶者の有無か、家族の続柄を直してください。',
        en: 'Correct the marital status or the relationship.',
        vi: 'Hãy sửa tình trạng hôn nhân hoặc mối quan hệ.',
        zh: '请改正婚姻状况或亲属关系。',
        ne: 'वैवाहिक स्थिति वा नाता सच्याउनुहोस्।',
      },
    },
  },
};

function checkLegalRepresentative(resolvedCase) {
  if (resolvedCase.values.hasLegalRepresentative !== 'no' || !isTooYoungToFile(resolvedCase)) return [];
  return [{ severity: 'warning', code: 'child_without_representative', fieldKey: 'hasLegalRepresentative' }];
}

/** @type {Rule} */
export const LEGAL_REPRESENTATIVE_RULE = {
  code: 'legal_representative',
  source: ENFORCEMENT_REGULATION_URL,
  check: checkLegalRepresentative,
  hasInput: isTooYoungToFile,
  title: {
    ja: '子どもの申請に代理人がいる',
    en: 'The child has a legal representative',
    vi: 'Trẻ có người đại diện hợp pháp',
    zh: '儿童有法定代理人',
    ne: 'बच्चाको कानुनी प्रतिनिधि छ',
  },
  messages: {
    child_without_representative: {
      title: {
        ja: '子どもの申請に代理人がいません',
        en: 'No adult is named for this child',
        vi: 'Chưa có người đại diện cho trẻ',
        zh: '该儿童没有代理人',
        ne: 'बच्चाका लागि प्रतिनिधि तोकिएको छैन',
      },
      reason: {
        ja: '16歳未満の方の申請は、親や親族が代わりに行います。',
        en: 'For a child under 16, a parent or another relative files.',
        vi: 'Với trẻ dưới 16 tuổi, cha mẹ hoặc người thân nộp thay.',
        zh: '未满16岁的申请由父母或亲属代办。',
        ne: '16 वर्षमुनिका बच्चाको आवेदन आमाबुबा वा नातेदारले दिन्छन्।',
      },
      remedy: {
        ja: '「法定代理人が申請する」をオンにして、親か後見人の情報を入力してください。',
        en: 'Turn on “A parent or guardian files for the applicant” and enter their details.',
        vi: 'Hãy bật “Cha mẹ hoặc người giám hộ nộp thay” và nhập thông tin của người đó.',
        zh: '请开启“由父母或监护人代为申请”，并填写其信息。',
        ne: '“आमाबुबा वा संरक्षकले आवेदन दिने” अन गरेर उहाँको विवरण लेख्नुहोस्।',
      },
    },
  },
};

function checkRelativesDeclared(resolvedCase) {
  if (resolvedCase.values.hasRelativesInJapan !== 'no' || listFamilyInJapan(resolvedCase).length === 0) return [];
  return [{ severity: 'warning', code: 'relatives_not_declared', fieldKey: 'hasRelativesInJapan' }];
}

/** @type {Rule} */
export const RELATIVES_DECLARED_RULE = {
  code: 'relatives_declared',
  source: APPLICATION_FORM_SOURCE,
  check: checkRelativesDeclared,
  hasInput: hasAnswer('hasRelativesInJapan'),
  title: {
    ja: '日本にいる家族は申請書に載っている',
    en: 'Family in Japan is on the form',
    vi: 'Người thân tại Nhật đã có trên đơn',
    zh: '在日家人已列入申请表',
    ne: 'जापानमा रहेको परिवार फारममा छ',
  },
  messages: {
    relatives_not_declared: {
      title: {
        ja: '在日親族「無」ですが、日本に家族がいます',
        en: 'You answered no relatives, but Family lists some in Japan',
        vi: 'Bạn trả lời không có người thân, nhưng mục Gia đình có người ở Nhật',
        zh: '您填写了无在日亲属，但家人中有人在日本',
        ne: 'नातेदार छैन भन्नुभयो, तर परिवारमा जापान बस्ने मान्छे छन्',
      },
      reason: {
        ja: '申請書には、日本にいる親族と同居者を記載します。',
        en: 'The form asks for your relatives in Japan and anyone you live with.',
        vi: 'Đơn yêu cầu ghi người thân tại Nhật và người ở cùng.',
        zh: '申请表要求填写在日亲属及同住者。',
        ne: 'फारममा जापानका नातेदार र सँगै बस्नेहरू लेख्नुपर्छ।',
      },
      remedy: {
        ja: '「はい」に変えるか、その方を「海外に住んでいる」にしてください。',
        en: 'Answer yes, or mark them in Family as living outside Japan.',
        vi: 'Hãy chọn Có, hoặc vào mục Gia đình đánh dấu họ đang sống ngoài Nhật Bản.',
        zh: '请改为“是”，或在“家人”中将其标为“住在日本境外”。',
        ne: '“हो / छ” छान्नुहोस्, वा “परिवार” मा उहाँको “जापानबाहिर बस्नुहुन्छ” अन गर्नुहोस्।',
      },
    },
  },
};
