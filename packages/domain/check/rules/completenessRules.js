import { getValidationParameters } from '../describeFinding.js';
import { createAnswerRule } from '../ruleFactories.js';
import { APPLICATION_FORM_SOURCE, COMMON_DEFECTS_URL, COMMON_REFUSALS_URL } from '../sources.js';
import { VALIDATION_MESSAGES } from '../validationMessages.js';

/** @typedef {import('../types.js').Rule} Rule */

const isBlank = ({ value, errorCode }) => value === undefined && !errorCode;

/** A member's property can stand in several sections, such as the sponsor's and the relatives'. It is one answer. */
function isFirstOccurrence({ binding }, index, fields) {
  const isSameProperty = (other) =>
    other.binding.memberId === binding.memberId && other.binding.property === binding.property;
  return binding.entity !== 'member' || fields.findIndex(isSameProperty) === index;
}

function checkRequiredFields({ fields, groups }) {
  const blankFields = [...fields.values()]
    .filter((field) => field.isRequired && isBlank(field))
    .filter(isFirstOccurrence);
  const emptyGroups = [...groups.values()].filter((group) => group.isRequired && group.rows.length === 0);
  return [...blankFields, ...emptyGroups].map(({ fieldKey, group }) => ({
    severity: 'error',
    code: group?.type === 'members' ? 'members_required' : 'field_required',
    fieldKey,
  }));
}

/** @type {Rule} */
export const REQUIRED_FIELDS_RULE = {
  code: 'required_fields',
  source: APPLICATION_FORM_SOURCE,
  check: checkRequiredFields,
  title: {
    ja: '必須の項目はすべて入力済み',
    en: 'Every required question is answered',
    vi: 'Đã trả lời mọi mục bắt buộc',
    zh: '必填项均已填写',
    ne: 'सबै अनिवार्य प्रश्नको उत्तर छ',
  },
  messages: {
    field_required: {
      title: {
        ja: '未入力：{name}',
        en: 'Not answered: {name}',
        vi: 'Chưa trả lời: {name}',
        zh: '未填写：{name}',
        ne: 'उत्तर बाँकी: {name}',
      },
      reason: {
        ja: '書類の作成とチェックに、この回答が必要です。',
        en: 'Your papers cannot be completed or checked without it.',
        vi: 'Thiếu mục này thì không thể hoàn tất và kiểm tra hồ sơ.',
        zh: '缺少此项就无法完成和检查材料。',
        ne: 'यसबिना कागजात पूरा गर्न वा जाँच्न सकिँदैन।',
      },
      remedy: {
        ja: 'この項目に回答してください。',
        en: 'Answer this question.',
        vi: 'Hãy trả lời mục này.',
        zh: '请填写此项。',
        ne: 'यो प्रश्नको उत्तर दिनुहोस्।',
      },
    },
    members_required: {
      title: {
        ja: '誰も登録されていません：{name}',
        en: 'Nobody is listed: {name}',
        vi: 'Chưa có ai: {name}',
        zh: '尚无人员：{name}',
        ne: 'कोही पनि सूचीमा छैन: {name}',
      },
      reason: {
        ja: '申請書には一人ずつ記載する必要があります。',
        en: 'The form must name each person.',
        vi: 'Đơn phải ghi tên từng người.',
        zh: '申请表上须逐一列出。',
        ne: 'फारममा हरेक व्यक्तिको नाम हुनुपर्छ।',
      },
      remedy: {
        ja: '「家族」でその人を追加してください。',
        en: 'Add each person in Family.',
        vi: 'Hãy thêm từng người trong mục Gia đình.',
        zh: '请在“家人”中添加。',
        ne: '“परिवार” मा गएर हरेक व्यक्ति थप्नुहोस्।',
      },
    },
  },
};

function checkValidValues({ fields }) {
  return [...fields.values()]
    .filter(({ errorCode }) => errorCode)
    .map(({ fieldKey, field, errorCode }) => ({
      severity: 'error',
      code: errorCode,
      fieldKey,
      parameters: getValidationParameters(field),
    }));
}

/** @type {Rule} */
export const VALID_VALUES_RULE = {
  code: 'valid_values',
  source: APPLICATION_FORM_SOURCE,
  check: checkValidValues,
  messages: VALIDATION_MESSAGES,
  title: {
    ja: '番号・日付・住所の形式は正しい',
    en: 'Numbers, dates and addresses are well formed',
    vi: 'Số, ngày và địa chỉ đúng định dạng',
    zh: '号码、日期和地址格式正确',
    ne: 'नम्बर, मिति र ठेगानाको ढाँचा ठीक छ',
  },
};

function checkRequiredDocuments({ documentSlots }) {
  return documentSlots
    .filter(({ template, isRequired, files }) => template.kind === 'attachment' && isRequired && files.length === 0)
    .map(({ docCode, isWaived }) =>
      isWaived
        ? { severity: 'warning', code: 'document_waived', docCode }
        : { severity: 'error', code: 'document_missing', docCode },
    );
}

/** @type {Rule} */
export const REQUIRED_DOCUMENTS_RULE = {
  code: 'required_documents',
  source: COMMON_REFUSALS_URL,
  check: checkRequiredDocuments,
  title: {
    ja: '必要な書類はすべて添付済み',
    en: 'Every required paper is attached',
    vi: 'Đã đính kèm mọi giấy tờ bắt buộc',
    zh: '所需材料均已添加',
    ne: 'सबै आवश्यक कागजात थपिएका छन्',
  },
  messages: {
    document_missing: {
      title: {
        ja: '書類がありません：{name}',
        en: 'Missing paper: {name}',
        vi: 'Thiếu giấy tờ: {name}',
        zh: '缺少材料：{name}',
        ne: 'कागजात छैन: {name}',
      },
      reason: {
        ja: 'あなたの場合に必要な書類です。足りないと審査が遅れたり、受け付けられなかったりします。',
        en: 'Your situation requires it. Without it the application can be delayed or sent back.',
        vi: 'Trường hợp của bạn cần giấy tờ này. Nếu thiếu, hồ sơ có thể bị chậm hoặc trả lại.',
        zh: '您的情况需要这份材料，缺少可能导致延误或被退回。',
        ne: 'तपाईंको अवस्थामा यो चाहिन्छ। नभए आवेदन ढिलो हुन वा फिर्ता आउन सक्छ।',
      },
      remedy: {
        ja: '撮影するか、ファイルを追加してください。',
        en: 'Photograph it or add its file.',
        vi: 'Hãy chụp ảnh hoặc thêm tệp.',
        zh: '请拍照或添加文件。',
        ne: 'फोटो खिच्नुहोस् वा फाइल थप्नुहोस्।',
      },
    },
    document_waived: {
      title: {
        ja: '説明書で代えます：{name}',
        en: 'Replaced by a letter: {name}',
        vi: 'Thay bằng bản giải trình: {name}',
        zh: '改交情况说明：{name}',
        ne: 'सट्टामा पत्र बुझाइन्छ: {name}',
      },
      reason: {
        ja: '入管から、改めて提出を求められることがあります。',
        en: 'The bureau may still ask for the paper itself.',
        vi: 'Cục vẫn có thể yêu cầu nộp giấy tờ này.',
        zh: '入管局仍可能要求提交该材料。',
        ne: 'अध्यागमनले अझै यही कागजात माग्न सक्छ।',
      },
      remedy: {
        ja: '提出までに入手できたら追加してください。',
        en: 'Add the paper if you get it before you file.',
        vi: 'Nếu lấy được trước khi nộp, hãy thêm vào.',
        zh: '如提交前能取得，请补充添加。',
        ne: 'बुझाउनुअघि पाए थप्नुहोस्।',
      },
    },
  },
};

function checkHomeCountryAddress({ fields }) {
  const field = fields.get('homeCountryAddress');
  return field && !field.isRequired && isBlank(field)
    ? [{ severity: 'warning', code: 'home_address_blank', fieldKey: field.fieldKey }]
    : [];
}

/** @type {Rule} */
export const HOME_COUNTRY_ADDRESS_RULE = {
  code: 'home_country_address',
  source: APPLICATION_FORM_SOURCE,
  check: checkHomeCountryAddress,
  hasInput: ({ values }) => 'homeCountryAddress' in values,
  title: {
    ja: '本国の住所は入力済み',
    en: 'The home-country address is given',
    vi: 'Đã có địa chỉ ở quê nhà',
    zh: '已填写本国住址',
    ne: 'आफ्नो देशको ठेगाना लेखिएको छ',
  },
  messages: {
    home_address_blank: {
      title: {
        ja: '本国の住所が空欄です',
        en: 'The home-country address is blank',
        vi: 'Địa chỉ ở quê nhà còn trống',
        zh: '本国住址为空',
        ne: 'आफ्नो देशको ठेगाना खाली छ',
      },
      reason: {
        ja: '申請書に欄があり、窓口で記入を求められることがあります。',
        en: 'The form has a box for it, and the clerk may ask you to fill it in.',
        vi: 'Đơn có ô này và nhân viên có thể yêu cầu bạn điền.',
        zh: '申请表上有此栏，窗口可能要求补填。',
        ne: 'फारममा यसको कोठा छ र कर्मचारीले भर्न लगाउन सक्छ।',
      },
      remedy: {
        ja: '実家か、来日前に住んでいた住所を入力してください。',
        en: 'Enter your family’s address, or your last one there.',
        vi: 'Hãy nhập địa chỉ gia đình hoặc nơi ở cuối cùng tại quê nhà.',
        zh: '请填写老家或来日前的住址。',
        ne: 'परिवारको वा त्यहाँको पछिल्लो ठेगाना लेख्नुहोस्।',
      },
    },
  },
};

function checkAddendum(_, { addendumFieldKeys }) {
  return addendumFieldKeys.map((fieldKey) => ({ severity: 'notice', code: 'text_on_addendum', fieldKey }));
}

/** @type {Rule} */
export const ADDENDUM_RULE = {
  code: 'addendum',
  source: APPLICATION_FORM_SOURCE,
  check: checkAddendum,
  requiredLookup: 'addendumFieldKeys',
  title: {
    ja: '回答はすべて欄に収まる',
    en: 'Every answer fits its box',
    vi: 'Mọi câu trả lời đều vừa ô',
    zh: '所有内容都在栏内',
    ne: 'सबै उत्तर आफ्नो कोठामा अटाउँछन्',
  },
  messages: {
    text_on_addendum: {
      title: {
        ja: '別紙に続きます：{name}',
        en: 'Continues on an extra sheet: {name}',
        vi: 'Tiếp tục ở tờ phụ: {name}',
        zh: '续写在附页：{name}',
        ne: 'थप पानामा जारी: {name}',
      },
      reason: {
        ja: '欄に収まらないため、別紙に印字します。',
        en: 'It does not fit its box, so it goes on an addendum sheet (別紙).',
        vi: 'Nội dung không vừa ô nên được in ở tờ phụ (別紙).',
        zh: '栏内写不下，因此印在附页（別紙）上。',
        ne: 'कोठामा नअटाएकाले थप पाना (別紙) मा छापिन्छ।',
      },
      remedy: {
        ja: '別紙も一緒に提出してください。',
        en: 'File the extra sheet with the form.',
        vi: 'Hãy nộp tờ phụ cùng với đơn.',
        zh: '请将附页一并提交。',
        ne: 'थप पाना पनि फारमसँगै बुझाउनुहोस्।',
      },
    },
  },
};

export const SIGNATURE_RULE = createAnswerRule({
  code: 'signature_unconfirmed',
  source: COMMON_DEFECTS_URL,
  key: 'willSignByHand',
  triggerValue: 'no',
  severity: 'warning',
  title: {
    ja: '手書きの署名を確認済み',
    en: 'Signing by hand is confirmed',
    vi: 'Đã xác nhận sẽ ký tay',
    zh: '已确认亲笔签名',
    ne: 'हातैले हस्ताक्षर गर्ने पक्का भयो',
  },
  message: {
    title: {
      ja: '署名を忘れずに',
      en: 'Remember to sign',
      vi: 'Đừng quên ký tên',
      zh: '别忘了签名',
      ne: 'हस्ताक्षर गर्न नबिर्सनुहोस्',
    },
    reason: {
      ja: '署名と日付は手書きが必要なため、空欄で印字されます。',
      en: 'The signature and its date must be handwritten, so they print blank.',
      vi: 'Chữ ký và ngày ký phải viết tay nên được để trống khi in.',
      zh: '签名和日期必须手写，因此打印时留空。',
      ne: 'हस्ताक्षर र मिति हातैले लेख्नुपर्ने भएकाले खाली छापिन्छ।',
    },
    remedy: {
      ja: '印刷後に署名することを確認してください。',
      en: 'Confirm that you will sign after printing.',
      vi: 'Hãy xác nhận bạn sẽ ký sau khi in.',
      zh: '请确认打印后会签名。',
      ne: 'छापेपछि हस्ताक्षर गर्छु भनी पुष्टि गर्नुहोस्।',
    },
  },
});
