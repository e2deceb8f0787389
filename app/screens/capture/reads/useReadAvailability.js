import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../hooks/useAccount.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useToday } from '../../../hooks/useToday.js';
import { useLanguage } from '../../../i18n/useLanguage.js';

/**
 * Tells whether a photo can be read now. `quotaText` says how many reads are left, or when they return.
 *
 * @returns {{ blocker: 'offline' | 'quota' | null, quotaText?: string }}
 */
export function useReadAvailability() {
  const { t } = useTranslation('capture');
  const language = useLanguage();
  const today = useToday();
  const isOnline = useIsOnline();
  const quota = useAccount()?.quotas.photoRead;
  const connectionBlocker = isOnline ? null : 'offline';

  // A stored quota from an earlier month says nothing about this one.
  if (!quota || quota.resetsOn <= today) return { blocker: connectionBlocker };
  if (quota.remainingCount === 0) {
    return {
      blocker: connectionBlocker ?? 'quota',
      quotaText: t('read.resets', { date: formatDate(quota.resetsOn, language) }),
    };
  }
  return { blocker: connectionBlocker, quotaText: t('read.remaining', quota) };
}
