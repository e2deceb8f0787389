import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { formatText } from '@sorotta/domain/text/localizedText.js';

export const CHANNEL_NAME = {
  ja: '在留カードの期限',
  en: 'Residence card expiry',
  vi: 'Hạn thẻ cư trú',
  zh: '在留卡到期提醒',
  ne: 'रेसिडेन्स कार्डको म्याद',
};

const TITLE = {
  ja: '在留カードの有効期限まであと{dayCount}日',
  en: 'A residence card expires in {dayCount} days',
  vi: 'Thẻ cư trú hết hạn sau {dayCount} ngày',
  zh: '在留卡将在 {dayCount} 天后到期',
  ne: 'रेसिडेन्स कार्डको म्याद {dayCount} दिनमा सकिन्छ',
};

const BODY = {
  ja: '{name}さんの在留カードは{date}まで有効です。タップして更新の準備を始めましょう。',
  en: "{name}'s card is valid until {date}. Tap to prepare the renewal.",
  vi: 'Thẻ của {name} có hạn đến {date}. Chạm để chuẩn bị gia hạn.',
  zh: '{name} 的在留卡有效期至 {date}。点按开始准备更新。',
  ne: '{name} को कार्ड {date} सम्म मान्य छ। नवीकरणको तयारी गर्न थिच्नुहोस्।',
};

/**
 * @param {import('./planReminders.js').Reminder} reminder
 * @param {import('@sorotta/domain/text/localizedText.js').Language} language
 * @returns {import('../../platform/types.js').LocalNotification}
 */
export function buildNotification({ id, fireAt, member, cardExpiry, dayCount }, language) {
  return {
    id,
    fireAt,
    title: formatText(TITLE, language, { dayCount }),
    body: formatText(BODY, language, { name: getFullName(member), date: formatDate(cardExpiry, language) }),
    data: { memberId: member.id },
  };
}
