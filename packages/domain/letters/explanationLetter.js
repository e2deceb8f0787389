import { hasScopeValue } from '../cases/conditions.js';
import { interpolateText } from '../text/localizedText.js';

const EXPLANATION_NAME = {
  ja: '提出できない理由の説明書（{name}）',
  en: 'Explanation for {name}',
  vi: 'Giải trình về {name}',
  zh: '无法提交的说明（{name}）',
  ne: '{name} बारे स्पष्टीकरण',
};

// Each Japanese label is the sentence that the letter prints.
const CAUSE_OPTIONS = [
  {
    value: 'requested',
    label: {
      ja: '発行を依頼しておりますが、まだ受け取っておりません。受け取り次第、提出いたします。',
      en: 'I have asked for it but not received it. I will hand it in when it arrives.',
      vi: 'Tôi đã xin nhưng chưa nhận được. Tôi sẽ nộp ngay khi có.',
      zh: '已申请但尚未收到，收到后立即提交。',
      ne: 'मागेको छु तर पाएको छैन। पाउनासाथ बुझाउनेछु।',
    },
  },
  {
    value: 'notResident',
    label: {
      ja: '対象となる時期に日本に住所がなかったため、発行を受けることができません。',
      en: 'It cannot be issued, because there was no address in Japan at that time.',
      vi: 'Không thể xin cấp vì khi đó chưa có địa chỉ tại Nhật.',
      zh: '因当时在日本没有住址，无法开具。',
      ne: 'त्यस बेला जापानमा ठेगाना नभएकाले यो जारी हुँदैन।',
    },
  },
  {
    value: 'notIssued',
    label: {
      ja: '発行元に確認したところ、この書類は発行できないとの回答でした。',
      en: 'I asked the issuer, who said that it cannot be issued.',
      vi: 'Tôi đã hỏi nơi cấp và được trả lời là không thể cấp.',
      zh: '经询问签发方，答复为无法开具。',
      ne: 'जारी गर्ने निकायलाई सोध्दा दिन नमिल्ने जवाफ आयो।',
    },
  },
  {
    value: 'lost',
    label: {
      ja: '原本を紛失しており、再発行を受けることもできません。',
      en: 'The original is lost and cannot be reissued.',
      vi: 'Bản gốc đã mất và không thể cấp lại.',
      zh: '原件已遗失且无法补发。',
      ne: 'सक्कल हरायो र फेरि जारी हुँदैन।',
    },
  },
  {
    value: 'issuerClosed',
    label: {
      ja: '発行元が廃業又は閉校しているため、入手することができません。',
      en: 'The company or school that issues it has closed.',
      vi: 'Công ty hoặc trường cấp giấy đã đóng cửa.',
      zh: '签发的公司或学校已关闭。',
      ne: 'जारी गर्ने कम्पनी वा विद्यालय बन्द भइसक्यो।',
    },
  },
  {
    value: 'abroadOnly',
    label: {
      ja: '本国で本人が請求する必要があり、期限までに入手することができません。',
      en: 'It must be requested in person in the home country, which is not possible in time.',
      vi: 'Phải đích thân xin ở quê nhà nên không kịp thời hạn.',
      zh: '须本人回国申请，无法在期限前取得。',
      ne: 'आफ्नै देशमा आफैँ गएर माग्नुपर्ने भएकाले समयमा पाइँदैन।',
    },
  },
  {
    value: 'other',
    label: { ja: 'その他の理由', en: 'Another reason', vi: 'Lý do khác', zh: '其他原因', ne: 'अन्य कारण' },
  },
];

const isUnavailable = hasScopeValue('isUnavailable', 'yes');

/**
 * The questions of "I cannot get this". Their answers make up the explanation letter.
 *
 * @type {import('../fields/types.js').Field[]}
 */
export const WAIVER_QUESTIONS = [
  {
    key: 'isUnavailable',
    type: 'toggle',
    isPrinted: false,
    label: {
      ja: 'この書類は入手できない',
      en: 'I cannot get this',
      vi: 'Tôi không thể lấy giấy tờ này',
      zh: '我无法取得这份材料',
      ne: 'म यो कागजात पाउन सक्दिनँ',
    },
    hint: {
      ja: '代わりに、理由を説明する書面を加えます。',
      en: 'An explanation letter goes into your set instead.',
      vi: 'Một bản giải trình lý do sẽ được thêm vào hồ sơ.',
      zh: '将改为附上一份说明理由的文件。',
      ne: 'यसको सट्टा कारण खुलाउने पत्र सेटमा थपिन्छ।',
    },
  },
  {
    key: 'unavailableCause',
    type: 'choice',
    options: CAUSE_OPTIONS,
    isVisible: isUnavailable,
    label: { ja: '提出できない理由', en: 'Why not?', vi: 'Vì sao?', zh: '原因', ne: 'किन?' },
  },
  {
    key: 'unavailableCauseText',
    type: 'longText',
    isVisible: hasScopeValue('unavailableCause', 'other'),
    label: {
      ja: '理由',
      en: 'Your reason, in Japanese',
      vi: 'Lý do, bằng tiếng Nhật',
      zh: '原因（用日文）',
      ne: 'कारण, जापानीमा',
    },
  },
  {
    key: 'substituteDocumentName',
    type: 'text',
    isRequired: false,
    isVisible: isUnavailable,
    example: '給与明細書の写し',
    label: {
      ja: '代わりに提出する書類',
      en: 'Paper you hand in instead',
      vi: 'Giấy tờ nộp thay thế',
      zh: '代替提交的材料',
      ne: 'सट्टामा बुझाउने कागजात',
    },
    hint: {
      ja: 'その書類は「その他の資料」に追加してください。',
      en: 'Add that paper under Other papers.',
      vi: 'Hãy thêm giấy tờ đó vào mục Giấy tờ khác.',
      zh: '请将该材料添加到“其他材料”。',
      ne: 'त्यो कागजात “अन्य कागजात” मा थप्नुहोस्।',
    },
  },
];

/**
 * @param {Pick<import('../documents/types.js').DocumentSlot, 'name'>} slot A waived slot.
 * @returns {import('../text/localizedText.js').LocalizedText}
 */
export function getExplanationName({ name }) {
  return interpolateText(EXPLANATION_NAME, { name });
}
