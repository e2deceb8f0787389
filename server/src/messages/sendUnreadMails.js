import { listIdentities } from '../account/identities.js';
import { getAccount } from '../account/queries.js';
import { listStaff } from '../staff/queries.js';
import { addMilliseconds, HOUR } from '../time.js';

const RETRY_DELAY = HOUR;
const FIRST_PERMANENT_SMTP_CODE = 500;
// A refusal of any other command, such as AUTH, is about the operator's settings, and ends when they are corrected.
const MAIL_SPECIFIC_COMMANDS = ['RCPT TO', 'DATA'];

const SUBJECT = {
  ja: 'Sorotta に新しいメッセージがあります',
  en: 'You have a new message in Sorotta',
  vi: 'Bạn có tin nhắn mới trong Sorotta',
  zh: '您在 Sorotta 中有新消息',
  ne: 'Sorotta मा तपाईंलाई नयाँ सन्देश आएको छ',
};

const BODY = {
  ja: 'Sorotta を開いて内容をご確認ください。個人情報を守るため、このメールには内容を記載していません。',
  en: 'Open Sorotta to read it. To protect personal information, this e-mail contains no details.',
  vi: 'Hãy mở Sorotta để đọc. Để bảo vệ thông tin cá nhân, e-mail này không kèm nội dung chi tiết.',
  zh: '请打开 Sorotta 查看。为保护个人信息，本邮件不包含具体内容。',
  ne: 'पढ्नका लागि Sorotta खोल्नुहोस्। व्यक्तिगत जानकारी सुरक्षित राख्न यो इमेलमा कुनै विवरण राखिएको छैन।',
};

// Postponing the due time claims the thread for this process, and schedules the retry in case the process fails.
function claimDueThread({ database, clock }, side) {
  const now = clock.now();
  return database.queryOne(
    `UPDATE threads SET ${side}_mail_due_at = $2
     WHERE id = (SELECT id FROM threads WHERE ${side}_mail_due_at <= $1 LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
     RETURNING id, account_id, office_id, ${side}_mail_due_at AS retry_at`,
    [now, addMilliseconds(now, RETRY_DELAY)],
  );
}

async function cancelRetry(database, thread, side) {
  await database.query(
    `UPDATE threads SET ${side}_mail_due_at = NULL
     WHERE id = $1 AND ${side}_mail_due_at = $2`,
    [thread.id, thread.retryAt],
  );
}

async function listRecipients(database, { accountId, officeId }, side) {
  if (side === 'staff') {
    return listStaff(database, officeId);
  }
  const { language } = await getAccount(database, accountId);
  const identity = (await listIdentities(database, accountId)).find(({ channel }) => channel === 'email');
  return identity ? [{ email: identity.recipient, language }] : [];
}

async function sendUnreadMail({ mailer, logger }, { email, language }) {
  try {
    await mailer.sendMail({ to: email, subject: SUBJECT[language], text: BODY[language] });
  } catch (error) {
    const isPermanent =
      error.responseCode >= FIRST_PERMANENT_SMTP_CODE && MAIL_SPECIFIC_COMMANDS.includes(error.command);
    if (!isPermanent) {
      throw error;
    }
    logger.warn({ err: error }, 'unread mail was rejected');
  }
}

/**
 * Mails each side that has left a message unread for some minutes, once until that side reads the thread.
 *
 * @param {import('../createServices.js').Services} services
 * @param {AbortSignal} [signal]
 * @returns {Promise<void>}
 */
export async function sendUnreadMails(services, signal) {
  for (const side of ['user', 'staff']) {
    while (!signal?.aborted) {
      const thread = await claimDueThread(services, side);
      if (!thread) {
        break;
      }
      for (const recipient of await listRecipients(services.database, thread, side)) {
        await sendUnreadMail(services, recipient);
      }
      await cancelRetry(services.database, thread, side);
    }
  }
}
