import { OCCUPATIONS_WITHOUT_EMPLOYER } from '../../fields/options/occupations.js';
import { getRows } from '../../fields/rows.js';
import { isSameAddress } from '../../text/compareAddresses.js';
import { createCaseRule } from '../createCaseRule.js';
import { listAnswers } from '../ruleFactories.js';
import { APPLICATION_FORM_SOURCE } from '../sources.js';

const REGISTRATION_DATE_KEYS = ['marriage', 'birth', 'adoption'].flatMap((event) => [
  `${event}JapanDate`,
  `${event}ForeignDate`,
]);

const listRegistrationDates = (resolvedCase) => REGISTRATION_DATE_KEYS.flatMap((key) => listAnswers(resolvedCase, key));

function checkRegistrationDates(resolvedCase) {
  const { birthDate } = resolvedCase.applicant;
  return listRegistrationDates(resolvedCase)
    .filter(({ value }) => value < birthDate)
    .map(({ fieldKey }) => ({
      severity: 'error',
      code: 'registered_before_birth',
      fieldKey,
      parameters: { birthDate },
    }));
}

/** @type {import('../types.js').Rule} */
export const REGISTRATION_DATES_RULE = {
  code: 'registration_dates',
  source: APPLICATION_FORM_SOURCE,
  check: checkRegistrationDates,
  hasInput: (resolvedCase) => listRegistrationDates(resolvedCase).length > 0,
  title: {
    ja: '届出日は生年月日と矛盾しない',
    en: 'Registration dates fit the date of birth',
    vi: 'Ngày đăng ký phù hợp với ngày sinh',
    zh: '登记日期与出生日期不矛盾',
    ne: 'दर्ता मिति जन्म मितिसँग मिल्छ',
  },
  messages: {
    registered_before_birth: {
      title: {
        ja: '届出日が生年月日より前です',
        en: 'Registered before the applicant was born',
        vi: 'Ngày đăng ký trước ngày sinh',
        zh: '登记日期早于出生日期',
        ne: 'दर्ता मिति जन्मभन्दा अघिको छ',
      },
      reason: {
        ja: '申請人の生年月日は{birthDate}です。',
        en: 'The applicant was born on {birthDate}.',
        vi: 'Người nộp đơn sinh ngày {birthDate}.',
        zh: '申请人出生于{birthDate}。',
        ne: 'आवेदकको जन्म मिति {birthDate} हो।',
      },
      remedy: {
        ja: '証明書の日付を確認してください。',
        en: 'Check the date on the certificate.',
        vi: 'Hãy xem lại ngày trên giấy chứng nhận.',
        zh: '请核对证书上的日期。',
        ne: 'प्रमाणपत्रको मिति जाँच्नुहोस्।',
      },
    },
  },
};

export const SEPARATE_ADDRESS_RULE = createCaseRule({
  code: 'lives_apart_from_sponsor',
  source: 'https://kosuge-asi.com/archives/641',
  fieldKey: 'address',
  severity: 'warning',
  isTriggered: ({ values, sponsor }) => Boolean(sponsor?.address) && !isSameAddress(values.address, sponsor.address),
  title: {
    ja: '扶養者と別居していない',
    en: 'The applicant and the sponsor do not live apart',
    vi: 'Không sống khác nơi với người bảo lãnh',
    zh: '未与扶养人分居',
    ne: 'आवेदक प्रायोजकबाट छुट्टै बस्नुहुन्न',
  },
  message: {
    title: {
      ja: '扶養者と住所が異なります',
      en: 'Your address differs from your sponsor’s',
      vi: 'Địa chỉ khác với người bảo lãnh',
      zh: '住址与扶养人不同',
      ne: 'ठेगाना प्रायोजकको भन्दा फरक छ',
    },
    reason: {
      ja: '説明のない別居は、家族としての生活を疑われることがあります。',
      en: 'Living apart with no explanation can raise doubts about family life.',
      vi: 'Sống riêng mà không giải thích có thể gây nghi ngờ về đời sống gia đình.',
      zh: '分居而不作说明，可能使家庭关系受到怀疑。',
      ne: 'कारण नखुलाई छुट्टै बस्दा पारिवारिक सम्बन्धमा शङ्का हुन सक्छ।',
    },
    remedy: {
      ja: '住所を確認し、別居している場合は理由を書面で説明してください。',
      en: 'Check both addresses. If you do live apart, explain why in a letter.',
      vi: 'Kiểm tra cả hai địa chỉ. Nếu sống riêng, hãy viết thư giải thích lý do.',
      zh: '请核对两个住址。如确实分居，请书面说明理由。',
      ne: 'दुवै ठेगाना जाँच्नुहोस्। छुट्टै बस्नुहुन्छ भने पत्रमा कारण लेख्नुहोस्।',
    },
    suggestsProfessional: true,
  },
});

function listRelativesWithAffiliation(resolvedCase) {
  return getRows(resolvedCase, 'relatives').filter(
    ({ member: { occupation } }) => occupation && !OCCUPATIONS_WITHOUT_EMPLOYER.includes(occupation),
  );
}

/** A sponsor's employer is a required answer of their own section, which then fills their row. */
function isAskedInSponsorSection({ id, status }, { sponsor, fields }) {
  return id === sponsor?.id && status !== 'student' && fields.has('sponsor.employerName');
}

function checkRelativeAffiliations(resolvedCase) {
  return listRelativesWithAffiliation(resolvedCase)
    .filter(({ member, values }) => !values.affiliationName && !isAskedInSponsorSection(member, resolvedCase))
    .map(({ keyPrefix }) => ({
      severity: 'warning',
      code: 'relative_affiliation_missing',
      fieldKey: `${keyPrefix}affiliationName`,
    }));
}

/** @type {import('../types.js').Rule} */
export const RELATIVE_AFFILIATIONS_RULE = {
  code: 'relative_affiliations',
  source: APPLICATION_FORM_SOURCE,
  check: checkRelativeAffiliations,
  hasInput: (resolvedCase) => listRelativesWithAffiliation(resolvedCase).some(({ values }) => values.affiliationName),
  title: {
    ja: '在日親族の勤務先・通学先は記入済み',
    en: 'Relatives’ employers and schools are given',
    vi: 'Đã ghi nơi làm việc hoặc trường học của người thân',
    zh: '已填写在日亲属的工作单位或学校',
    ne: 'नातेदारका रोजगारदाता र विद्यालय लेखिएका छन्',
  },
  messages: {
    relative_affiliation_missing: {
      title: {
        ja: '親族の勤務先・通学先が空欄です',
        en: 'A relative’s employer or school is blank',
        vi: 'Chưa ghi nơi làm việc hoặc trường học của người thân',
        zh: '亲属的工作单位或学校未填写',
        ne: 'नातेदारको रोजगारदाता वा विद्यालय खाली छ',
      },
      reason: {
        ja: '「家族」では、働いているか通学していることになっています。',
        en: 'Family says that they work or study, and the form asks where.',
        vi: 'Mục Gia đình ghi người này đang đi làm hoặc đi học, và đơn hỏi ở đâu.',
        zh: '“家人”中显示此人在工作或上学，申请表要求填写名称。',
        ne: '“परिवार” अनुसार उहाँ काम गर्नुहुन्छ वा पढ्नुहुन्छ, र फारमले कहाँ भनेर सोध्छ।',
      },
      remedy: {
        ja: '勤務先か学校の名称を入力してください。',
        en: 'Enter the name of the employer or school.',
        vi: 'Hãy nhập tên nơi làm việc hoặc trường học.',
        zh: '请填写工作单位或学校的名称。',
        ne: 'रोजगारदाता वा विद्यालयको नाम लेख्नुहोस्।',
      },
    },
  },
};
