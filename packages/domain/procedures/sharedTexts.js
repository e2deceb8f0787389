export const GUARANTEE_LETTER_NAME = {
  ja: '身元保証書',
  en: 'Letter of guarantee',
  vi: 'Giấy bảo lãnh nhân thân',
  zh: '身份保证书',
  ne: 'जमानी पत्र',
};
export const GUARANTEE_LETTER_HINT = {
  ja: 'Sorottaが記入します。印刷して、身元保証人に署名してもらいます。',
  en: 'Sorotta fills it in. Print it and have your guarantor sign.',
  vi: 'Sorotta sẽ điền. Hãy in ra và nhờ người bảo đảm nhân thân ký.',
  zh: '由 Sorotta 填写。打印后请担保人签名。',
  ne: 'Sorotta ले भर्छ। प्रिन्ट गरी जमानीकर्तालाई हस्ताक्षर गराउनुहोस्।',
};

/** @type {import('../fields/types.js').Option} */
export const ACQUAINTANCE_OPTION = {
  value: 'acquaintance',
  label: { ja: '知人', en: 'Acquaintance', vi: 'Người quen', zh: '熟人', ne: 'चिनजानको व्यक्ति' },
};
