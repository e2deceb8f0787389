import { formatText } from '@sorotta/domain/text/localizedText.js';
import { CODE_LIFETIME_MINUTES } from './codes.js';

/**
 * @typedef {{ recipient: string, code: string, language: import('@sorotta/domain/text/localizedText.js').Language }}
 *   CodeDelivery
 * @typedef {{ sendCode: (delivery: CodeDelivery) => Promise<void> }} CodeSender
 * @typedef {{ email: CodeSender, phone?: CodeSender }} CodeSenders A channel with no sender is not offered.
 */

const SUBJECT = {
  ja: 'Sorotta の確認コード：{code}',
  en: 'Your Sorotta code: {code}',
  vi: 'Mã xác nhận Sorotta của bạn: {code}',
  zh: '您的 Sorotta 验证码：{code}',
  ne: 'तपाईंको Sorotta कोड: {code}',
};

const BODY = {
  ja: '確認コードは {code} です。{minutes}分以内に Sorotta に入力してください。\n\nこのコードは誰にも教えないでください。心当たりがない場合は、このメールを無視してください。',
  en: 'Your code is {code}. Enter it in Sorotta within {minutes} minutes.\n\nDo not tell this code to anyone. If you did not ask for it, ignore this e-mail.',
  vi: 'Mã của bạn là {code}. Hãy nhập mã vào Sorotta trong vòng {minutes} phút.\n\nĐừng cho ai biết mã này. Nếu bạn không yêu cầu mã, hãy bỏ qua e-mail này.',
  zh: '您的验证码是 {code}。请在 {minutes} 分钟内在 Sorotta 中输入。\n\n请勿将验证码告诉任何人。如果不是您本人操作，请忽略此邮件。',
  ne: 'तपाईंको कोड {code} हो। यसलाई {minutes} मिनेटभित्र Sorotta मा हाल्नुहोस्।\n\nयो कोड कसैलाई नभन्नुहोस्। तपाईंले कोड माग्नुभएको होइन भने यो इमेललाई बेवास्ता गर्नुहोस्।',
};

function formatCodeText(text, { code, language }) {
  return formatText(text, language, { code, minutes: CODE_LIFETIME_MINUTES });
}

/**
 * @param {import('../mail/createMailer.js').Mailer} mailer
 * @param {string} [smsGatewayDomain] An e-mail-to-SMS gateway that accepts `<E.164 digits>@<smsGatewayDomain>`.
 * @returns {CodeSenders}
 */
export function createCodeSenders(mailer, smsGatewayDomain) {
  const email = {
    sendCode: (delivery) =>
      mailer.sendMail({
        to: delivery.recipient,
        subject: formatCodeText(SUBJECT, delivery),
        text: formatCodeText(BODY, delivery),
      }),
  };
  const phone = {
    sendCode: (delivery) =>
      mailer.sendMail({
        to: `${delivery.recipient.slice(1)}@${smsGatewayDomain}`,
        text: formatCodeText(SUBJECT, delivery),
      }),
  };
  return smsGatewayDomain ? { email, phone } : { email };
}
