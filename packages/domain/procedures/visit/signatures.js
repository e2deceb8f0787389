import { interpolateText } from '../../text/localizedText.js';

const DATE_BY_HAND = {
  ja: '{signer}が、右上の日付を手書きします。',
  en: '{signer} writes the date at the top right. 2027 is 令和9年.',
  vi: '{signer} viết tay ngày ở góc trên bên phải. Năm 2027 là 令和9年.',
  zh: '{signer}在右上角手写日期。2027年是令和9年。',
  ne: '{signer}ले माथि दायाँ हातैले मिति लेख्नुपर्छ। 2027 भनेको 令和9年 हो।',
};

const SIGN_BY_HAND = {
  ja: '{signer}が、氏名の横に署名します。',
  en: '{signer} signs beside their printed name.',
  vi: '{signer} ký bên cạnh họ tên đã in.',
  zh: '{signer}在姓名旁签名。',
  ne: '{signer}ले छापिएको नामको छेउमा हस्ताक्षर गर्नुपर्छ।',
};

function createSignatureInstructions(signer) {
  return { date: interpolateText(DATE_BY_HAND, { signer }), name: interpolateText(SIGN_BY_HAND, { signer }) };
}

export const INVITER_SIGNATURE = createSignatureInstructions({
  ja: '招へい人',
  en: 'The host',
  vi: 'Người mời',
  zh: '邀请人',
  ne: 'बोलाउने व्यक्ति',
});

export const SEPARATE_GUARANTOR_SIGNATURE = createSignatureInstructions({
  ja: '身元保証人',
  en: 'The guarantor',
  vi: 'Người bảo đảm nhân thân',
  zh: '担保人',
  ne: 'जमानीकर्ता',
});
