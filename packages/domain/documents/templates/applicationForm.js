export const APPLICANT_SIGNATURE = {
  ja: '申請人（または法定代理人）が、申請人等作成用の最後のページに署名と日付を手書きします。',
  en: 'The applicant or legal representative signs and dates the last applicant’s sheet by hand.',
  vi: 'Người nộp đơn hoặc người đại diện hợp pháp ký và ghi ngày bằng tay ở tờ cuối phần người nộp đơn.',
  zh: '申请人（或法定代理人）在申请人部分的最后一页亲笔签名并填写日期。',
  ne: 'आवेदक वा कानुनी प्रतिनिधिले आवेदकको अन्तिम पानामा हातैले हस्ताक्षर र मिति लेख्नुपर्छ।',
};

export const ANSWER_SHEET_SIGNATURE = {
  ja: '書き写した公式の様式に、申請人（法定代理人）が署名し、日付を書きます。',
  en: 'The applicant or legal representative signs and dates the official form by hand.',
  vi: 'Người nộp đơn hoặc người đại diện hợp pháp ký và ghi ngày bằng tay vào mẫu chính thức.',
  zh: '由申请人或法定代理人在官方表格上亲笔签名并写日期。',
  ne: 'आवेदक वा कानुनी प्रतिनिधिले आधिकारिक फारममा हातैले हस्ताक्षर गरी मिति लेख्नुपर्छ।',
};

export const RENEWAL_FORM_NAME = {
  ja: '在留期間更新許可申請書',
  en: 'Renewal application form',
  vi: 'Đơn xin gia hạn lưu trú',
  zh: '在留期间更新许可申请表',
  ne: 'नवीकरण आवेदन फारम',
};

export const CHANGE_FORM_NAME = {
  ja: '在留資格変更許可申請書',
  en: 'Change of status application form',
  vi: 'Đơn xin đổi tư cách lưu trú',
  zh: '在留资格变更许可申请表',
  ne: 'योग्यता परिवर्तन आवेदन फारम',
};

/**
 * Builds the template of a procedure's main form.
 *
 * @param {Pick<import('../types.js').DocumentTemplate, 'name' | 'sheetIds' | 'signatures'>} form
 * @returns {import('../types.js').DocumentTemplate}
 */
export function createApplicationForm({ name, sheetIds, signatures = [APPLICANT_SIGNATURE] }) {
  return {
    code: 'application-form',
    kind: 'form',
    owner: 'applicant',
    preparedBy: 'app',
    sampleImage: 'application-form',
    name,
    sheetIds,
    signatures,
    hint: {
      ja: '回答をもとにSorottaが記入します。印刷して署名してください。',
      en: 'Sorotta fills it in from your answers. You print and sign it.',
      vi: 'Sorotta điền theo câu trả lời của bạn. Bạn chỉ cần in và ký.',
      zh: 'Sorotta 根据您的回答填写，您打印并签名即可。',
      ne: 'Sorotta ले तपाईंका उत्तरबाट भर्छ। तपाईंले छापेर हस्ताक्षर गर्नुहोस्।',
    },
  };
}
